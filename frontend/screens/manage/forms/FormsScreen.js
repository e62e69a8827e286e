import { changesBetween } from "@towing/core/forms/changes";
import { TEMPLATE_KIND_LABELS } from "@towing/core/forms/templateChecks";
import { isArchived, publishedVersionOf } from "@towing/core/forms/versions";
import { describeTruckTypes } from "@towing/core/inspections/checklist";
import { typesGiven } from "@towing/core/inspections/coverage";
import { allOf } from "@towing/core/records/collections";
import { STARTERS } from "@towing/core/starters/starters";
import { servicesNeeding } from "@towing/core/workflows/versions";
import { useMemo, useState } from "react";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { EmptyState } from "../../../components/EmptyState";
import { Inline } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { Row, RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { tell } from "../../../services/toasts";
import { useRecords, useSave } from "../../../store/hooks";
import { KIND_LOOKS } from "./kindLooks";
import { NewFormDialog } from "./NewFormDialog";
import { CHECK_THE_LAW, StarterPreview } from "./StarterPreview";
import { TrucksWithoutForm } from "./TrucksWithoutForm";

function VersionPills({ template, published }) {
	const changed = useMemo(
		() => published && changesBetween(published, template).length > 0,
		[published, template],
	);
	if (!published) return <Pill label="Draft" icon="create-outline" tone="waiting" />;
	return (
		<Inline wrap gap="xs" style={{ flexShrink: 1 }}>
			<Pill label={`Version ${published.version}`} icon="checkmark-circle" tone="good" />
			{changed && <Pill label="Unpublished changes" icon="create-outline" tone="waiting" />}
		</Inline>
	);
}

function trucksOf({ id, kind, published, truckTypes }, records) {
	if (kind !== "inspection") return undefined;
	if (!published) return `For ${describeTruckTypes(truckTypes)}`;
	const types = typesGiven(records, id);
	return types.length > 0
		? `Given to ${describeTruckTypes(types)}`
		: "Not in use: each type of truck has its own";
}

function FormRow({ template, onPress }) {
	const records = useRecords();
	const services = servicesNeeding(records, template.id);
	const details = [
		TEMPLATE_KIND_LABELS[template.kind],
		trucksOf(template, records),
		services.length > 0 && `Used in ${services.join(", ")}`,
	];
	return (
		<Row
			icon={KIND_LOOKS[template.kind].icon}
			title={template.title}
			detail={details.filter(Boolean).join(" · ")}
			aside={<VersionPills template={template} published={publishedVersionOf(records, template)} />}
			onPress={onPress}
		/>
	);
}

function ArchivedDialog({ template, onOpen, onClose }) {
	const save = useSave();
	async function bringBack() {
		await save("archiveTemplate", { templateId: template.id, archived: false });
		onClose();
		tell(`“${template.title}” is back among your forms.`);
	}
	return (
		<Dialog
			title={template.title}
			message="This form is archived, so drivers are not offered it. What was signed on it is kept."
			confirm={{ label: "Bring back", onPress: bringBack }}
			onClose={onClose}
		>
			<Button label="Open it" onPress={onOpen} />
		</Dialog>
	);
}

export function FormsScreen({ navigation }) {
	const records = useRecords();
	const [{ adding, starter, archived }, show] = useState({});
	const close = () => show({});
	const templates = allOf(records.templates).sort((a, b) => a.title.localeCompare(b.title));
	const inUse = templates.filter(({ id }) => !isArchived(records, id));

	function open({ id: templateId }) {
		close();
		navigation.navigate("Builder", { templateId });
	}

	return (
		<Screen
			title="Forms"
			{...useTopLevelHeader()}
			action={{ label: "New form", icon: "add", onPress: () => show({ adding: true }) }}
		>
			{inUse.length === 0 && (
				<EmptyState icon="documents-outline" title="No forms yet">
					Drivers need an inspection and a consent. Copy a starter below, or bring in your own
					checklist with New form.
				</EmptyState>
			)}
			{inUse.length > 0 && <TrucksWithoutForm />}
			<RowGroup label="Your forms">
				{inUse.map(template => (
					<FormRow key={template.id} template={template} onPress={() => open(template)} />
				))}
			</RowGroup>
			<RowGroup label="Starters to copy in">
				{STARTERS.map(each => (
					<Row
						key={each.title}
						icon="copy-outline"
						title={each.title}
						detail={each.about}
						onPress={() => show({ starter: each })}
					/>
				))}
			</RowGroup>
			<Text kind="caption">{CHECK_THE_LAW}</Text>
			<RowGroup label="Archived">
				{templates
					.filter(({ id }) => isArchived(records, id))
					.map(template => (
						<Row
							key={template.id}
							icon="archive-outline"
							tone="quiet"
							title={template.title}
							detail={TEMPLATE_KIND_LABELS[template.kind]}
							onPress={() => show({ archived: template })}
						/>
					))}
			</RowGroup>
			{adding && <NewFormDialog onCreated={open} onClose={close} />}
			{starter && <StarterPreview starter={starter} onEdit={open} onClose={close} />}
			{archived && (
				<ArchivedDialog template={archived} onOpen={() => open(archived)} onClose={close} />
			)}
		</Screen>
	);
}
