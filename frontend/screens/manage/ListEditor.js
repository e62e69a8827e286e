import { useNavigation, useRoute } from "@react-navigation/native";
import { keyOf } from "@towing/core/records/collections";
import { EmptyState } from "../../components/EmptyState";
import { DraftedForm } from "../../components/records/DraftedForm";
import { Row, RowGroup } from "../../components/Row";
import { Panes, Screen } from "../../components/Screen";
import { useIsDesk } from "../../context/Look";
import { useTopLevelHeader } from "../../navigation/useTopLevelHeader";
import { useSave } from "../../store/hooks";

const NEW = "new";

/**
 * A list of a company's records, with a form to add or change one: beside it on a desk, and on
 * top of it on a phone. `kind` is the table that says what they are, as in RatesScreen.js.
 */
export function ListEditor({ kind, records, rowFor, extrasFor }) {
	const navigation = useNavigation();
	const route = useRoute();
	const desk = useIsDesk();
	const save = useSave();
	const header = useTopLevelHeader();
	const editing = route.params?.edit;
	const record = records.find(each => keyOf(each) === editing);

	const open = edit =>
		desk ? navigation.setParams({ edit }) : navigation.push(route.name, { edit });
	const close = () => (desk ? navigation.setParams({ edit: undefined }) : navigation.goBack());

	const form = (record || editing === NEW) && (
		<DraftedForm
			draftId={`${route.name}-${editing}`}
			eyebrow={kind.title}
			title={record ? rowFor(record).title : `New ${kind.noun}`}
			onBack={close}
			groups={[{ inputs: record ? [...kind.inputs, kind.activeInput] : kind.inputs }]}
			initial={record ? { ...record, ...kind.typedFrom?.(record) } : kind.blank}
			submitLabel={`Save ${kind.noun}`}
			onSubmit={body =>
				record ? save(kind.edit, { ...body, [kind.idName]: editing }) : save(kind.add, body)
			}
			onDone={close}
		>
			{record && extrasFor?.(record)}
		</DraftedForm>
	);
	if (form && !desk) return form;
	return (
		<Panes>
			<Screen
				title={kind.title}
				{...header}
				action={{ label: `Add a ${kind.noun}`, onPress: () => open(NEW) }}
			>
				{records.length === 0 && (
					<EmptyState icon={kind.icon} title={`No ${kind.noun}s yet`}>
						{kind.purpose}
					</EmptyState>
				)}
				<RowGroup>
					{records.map(each => (
						<Row
							key={keyOf(each)}
							icon={kind.icon}
							{...rowFor(each)}
							onPress={() => open(keyOf(each))}
						/>
					))}
				</RowGroup>
			</Screen>
			{form}
		</Panes>
	);
}
