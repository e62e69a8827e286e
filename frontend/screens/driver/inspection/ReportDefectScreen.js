import { sectionsOf } from "@towing/core/forms/answers";
import { nameOfField } from "@towing/core/forms/fieldTypes";
import { UNLISTED_ITEM, checklistsFor, fieldsFor } from "@towing/core/inspections/checklist";
import { isAboutItem, isOpen, outstandingDefects } from "@towing/core/inspections/defects";
import { useState } from "react";
import { EmptyState } from "../../../components/EmptyState";
import { Input } from "../../../components/Input";
import { Row, RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { useRecords } from "../../../store/hooks";
import { useShift } from "../useShift";
import { noChecklistFor, useBeginInspection } from "./useBeginInspection";

const mentions = ({ label, defects = [] }, sought) =>
	[{ label }, ...defects].some(each => each.label.toLowerCase().includes(sought));

function ItemList({ truck, version, onChoose }) {
	const [typed, setTyped] = useState("");
	const sought = typed.trim().toLowerCase();
	const open = outstandingDefects(useRecords(), truck.id).filter(isOpen);
	const fields = fieldsFor(version, truck.type);

	function row(item) {
		const known = open.filter(defect => isAboutItem(defect, item, version.templateId));
		const said = known.map(({ description }) => description).join("; ");
		return (
			<Row
				key={item.key}
				title={item.label}
				detail={said && `Already reported: ${said}`}
				onPress={() => onChoose(item.key)}
			/>
		);
	}

	return (
		<>
			<Input label="Find a part or a fault" value={typed} onChange={setTyped} />
			{sectionsOf(fields).map(({ heading, fields: under }) => (
				<RowGroup key={heading?.key ?? ""} label={heading && nameOfField(heading)}>
					{under.filter(field => field.type === "passfail" && mentions(field, sought)).map(row)}
				</RowGroup>
			))}
			<RowGroup label="Not on the checklist">
				<Row title={UNLISTED_ITEM.label} onPress={() => onChoose(undefined)} />
			</RowGroup>
		</>
	);
}

/** In mid-shift: the driver picks the part, and reports that item alone. */
export function ReportDefectScreen({ navigation }) {
	const { truck, report } = useShift();
	const { forms, open } = useBeginInspection();
	const fitting = truck ? checklistsFor(forms, truck) : [];
	const version = fitting.find(({ templateId }) => templateId === report?.templateId) ?? fitting[0];
	const onChoose = itemKey =>
		open({ truckId: truck.id, purpose: "defect_report", itemKey }, version);
	return (
		<Screen eyebrow={truck?.plate} title="Report a defect" onBack={navigation.goBack}>
			{version ? (
				<ItemList {...{ truck, version, onChoose }} />
			) : (
				<EmptyState icon="construct-outline" tone="waiting" title="There is nothing to report on">
					{truck ? noChecklistFor(truck) : "Off shift, report a defect in a pre-trip inspection."}
				</EmptyState>
			)}
		</Screen>
	);
}
