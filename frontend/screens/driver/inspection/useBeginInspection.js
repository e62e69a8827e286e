import { useNavigation } from "@react-navigation/native";
import { latestVersions } from "@towing/core/forms/versions";
import { checklistsFor, describeTruckTypes } from "@towing/core/inspections/checklist";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { FormChooser } from "../../../components/records/FormChooser";
import { warn } from "../../../services/toasts";
import { useRecords } from "../../../store/hooks";
import { beginInspection } from "../../../store/inspections";

export const noChecklistFor = ({ type }) =>
	`There is no inspection form for ${describeTruckTypes([type])}. Ask your manager to add one.`;

/** `begin(truck, purpose)` opens the truck's checklist. Among several, `chooser` asks which. */
export function useBeginInspection() {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const [asked, setAsked] = useState();
	const forms = latestVersions(useRecords(), "inspection");
	const open = (subject, version) =>
		navigation.navigate("Form", { draftId: dispatch(beginInspection(subject, version)) });

	function begin(truck, purpose) {
		const subject = { truckId: truck.id, purpose };
		const versions = checklistsFor(forms, truck);
		if (versions.length === 0) warn(noChecklistFor(truck));
		else if (versions.length === 1) open(subject, versions[0]);
		else setAsked({ subject, versions });
	}

	const chooser = asked && (
		<FormChooser
			title="Which inspection?"
			versions={asked.versions}
			onChoose={version => open(asked.subject, version)}
			onClose={() => setAsked(undefined)}
		/>
	);
	return { forms, open, begin, chooser };
}
