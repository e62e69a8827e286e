import { useNavigation } from "@react-navigation/native";
import { latestVersions } from "@towing/core/forms/versions";
import { useState } from "react";
import { useDispatch } from "react-redux";
import { FormChooser } from "../../components/records/FormChooser";
import { beginForm } from "../../store/forms";
import { useRecords } from "../../store/hooks";

/** `begin({ truckId, postTrip })` opens the inspection form. Among several, `chooser` asks which. */
export function useBeginInspection() {
	const navigation = useNavigation();
	const dispatch = useDispatch();
	const [asked, setAsked] = useState();
	const forms = latestVersions(useRecords(), "inspection");
	const open = (subject, version) =>
		navigation.navigate("Form", { draftId: dispatch(beginForm(subject, version)) });

	return {
		forms,
		begin: subject => (forms.length === 1 ? open(subject, forms[0]) : setAsked(subject)),
		chooser: asked && (
			<FormChooser
				title="Which inspection?"
				versions={forms}
				onChoose={version => open(asked, version)}
				onClose={() => setAsked(undefined)}
			/>
		),
	};
}
