import { nameOfField } from "@towing/core/forms/fieldTypes";
import { fieldsWithProblems } from "@towing/core/forms/pages";
import { declarationOf } from "@towing/core/inspections/report";
import { describeVehicle } from "@towing/core/jobs/vehicle";
import { lookUp } from "@towing/core/records/collections";
import { useDispatch, useSelector } from "react-redux";
import { EmptyState } from "../../components/EmptyState";
import { Stack } from "../../components/Layout";
import { IconLine } from "../../components/Row";
import { Screen } from "../../components/Screen";
import { Signing } from "../../components/Signing";
import { Text } from "../../components/Text";
import { leaveDraft } from "../../navigation/leaveDraft";
import { tell } from "../../services/toasts";
import { answerChanged, draftChanged, draftDropped } from "../../store/drafts";
import { submitDraft } from "../../store/forms";
import { useDraft } from "../../store/hooks";
import { selectDraftVersion, selectReading, showProblem } from "../../store/paging";
import { FinishedDraftScreen } from "./FinishedDraftScreen";
import { OutcomeLines } from "./inspection/Outcome";
import { useTruckNews } from "./inspection/useTruckNews";

function InspectionSummary({ draft, version: { fields }, reading: { answers, outcome } }) {
	const declaration = declarationOf({ ...draft, ...outcome, fields, answers });
	return (
		<Stack gap="xs">
			<OutcomeLines outcome={outcome} plate={draft.facts.truckPlate} />
			<Text kind="caption">{`${declaration} The report cannot be changed afterwards.`}</Text>
		</Stack>
	);
}

function FormSummary({ draft, version }) {
	const { vehicle, dropoff } = draft.facts.job;
	const towedTo = version.kind === "consent" && dropoff && `to ${dropoff}`;
	return (
		<>
			<IconLine kind="strong" icon="car">
				{[describeVehicle(vehicle) || "The vehicle", towedTo].filter(Boolean).join(" ")}
			</IconLine>
			<Text kind="caption">
				By signing you agree to this form. It cannot be changed afterwards.
			</Text>
		</>
	);
}

const CLOSINGS = {
	inspection: {
		title: "Sign the report",
		label: "Sign and submit",
		ownName: true,
		Summary: InspectionSummary,
	},
	consent: {
		title: "Sign to allow the tow",
		label: "Agree and sign",
		asksCapacity: true,
		Summary: FormSummary,
	},
	custom: { title: "Sign the form", label: "Agree and sign", Summary: FormSummary },
};

/** Takes the signature that closes a draft or, with `fieldKey`, one that is an answer in it. */
export function SignScreen({ navigation, route }) {
	const { draftId: id, fieldKey: key } = route.params;
	const dispatch = useDispatch();
	const draft = useDraft(id);
	const version = useSelector(state => selectDraftVersion(state, id));
	const reading = useSelector(state => selectReading(state, id));
	useTruckNews(id);
	const pretend = useSelector(state => state.link.pretend);
	if (!version)
		return <FinishedDraftScreen title="Signature" navigation={navigation} route={route} />;

	const toForm = () => navigation.popTo("Form", { draftId: id });
	const header = { eyebrow: draft.facts.company.name, onBack: toForm };
	const field = version.fields.find(each => each.key === key && each.type === "signature");
	if (field) {
		const onChange = answer => dispatch(answerChanged({ id, key, answer }));
		return (
			<Signing
				{...header}
				title={nameOfField(field)}
				label="Done"
				signature={lookUp(draft.answers, key)}
				onChange={onChange}
				onSigned={toForm}
			/>
		);
	}

	const { pages, problems } = reading;
	const [unfinished] = fieldsWithProblems(pages, problems);
	// A browser's Forward button, or a typed address, can get here early.
	if (unfinished) {
		const finish = () => {
			dispatch(showProblem(id, unfinished));
			toForm();
		};
		return (
			<Screen
				{...header}
				title={version.title}
				action={{ label: "Finish the form", onPress: finish }}
			>
				<EmptyState icon="create-outline" tone="waiting" title="This is not ready to sign">
					{`${nameOfField(unfinished)}: ${problems[unfinished.key]}`}
				</EmptyState>
			</Screen>
		);
	}

	async function submit() {
		const failed = (await dispatch(submitDraft(id))).result === "fail";
		leaveDraft(navigation, draft, failed && { name: "Grounded", params: { inspectionId: id } });
		dispatch(draftDropped(id));
		if (!failed && !pretend) tell("Signed and saved.");
	}

	const { Summary, ...closing } = CLOSINGS[draft.truckId ? "inspection" : version.kind];
	return (
		<Signing
			{...header}
			{...closing}
			signature={draft.signature}
			onChange={signature => dispatch(draftChanged({ id, signature }))}
			onSigned={submit}
		>
			<Summary {...{ draft, version, reading }} />
		</Signing>
	);
}
