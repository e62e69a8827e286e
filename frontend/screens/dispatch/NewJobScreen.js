import { NO_CONSENT_PUBLISHED, lacksConsentForm } from "@towing/core/workflows/gates";
import { STANDARD_STEPS } from "@towing/core/workflows/steps";
import { optionsFrom } from "../../components/Choices";
import { Notice } from "../../components/Notice";
import { DraftedForm } from "../../components/records/DraftedForm";
import { useIsDesk } from "../../context/Look";
import { useMoment, useRecords, useSave } from "../../store/hooks";

const GROUPS = [
	{
		label: "Customer",
		inputs: [
			{
				key: "customerName",
				label: "Customer's name",
				props: { autoCapitalize: "words", autoComplete: "off" },
			},
			{ key: "customerPhone", label: "Phone", props: { inputMode: "tel", autoComplete: "off" } },
		],
	},
	{
		label: "Vehicle",
		inputs: [
			{
				key: "vehicle.plate",
				label: "Plate",
				half: true,
				props: { autoCapitalize: "characters", autoCorrect: false },
			},
			{ key: "vehicle.colour", label: "Colour", half: true },
			{ key: "vehicle.make", label: "Make", half: true },
			{ key: "vehicle.model", label: "Model", half: true },
		],
	},
	{
		label: "Where",
		inputs: [
			{ key: "pickup.address", label: "Pickup address" },
			{
				key: "dropoff.address",
				label: "Drop-off address",
				help: "Leave it empty if it is not known yet.",
			},
		],
	},
	{
		label: "What and when",
		inputs: [
			{ key: "serviceType", label: "Service" },
			{
				key: "priority",
				label: "Priority",
				kind: "choice",
				options: optionsFrom({ normal: "Normal", urgent: "Urgent" }),
			},
			{ key: "runDate", label: "Day", kind: "date" },
			{ key: "windowStart", label: "Arrive from", kind: "time", half: true },
			{ key: "windowEnd", label: "Arrive by", kind: "time", half: true },
		],
	},
];

export function NewJobScreen({ navigation }) {
	const save = useSave();
	const records = useRecords();
	const desk = useIsDesk();
	const { today } = useMoment();
	return (
		<DraftedForm
			draftId="new-job"
			eyebrow="Dispatch"
			title="New job"
			onBack={navigation.goBack}
			groups={GROUPS}
			initial={{ serviceType: "Tow", priority: "normal", runDate: today }}
			before={lacksConsentForm(STANDARD_STEPS, records) && <Notice title={NO_CONSENT_PUBLISHED} />}
			submitLabel="Create job"
			onSubmit={job =>
				save("createJob", { ...job, dropoff: job.dropoff.address?.trim() ? job.dropoff : null })
			}
			onDone={({ id: jobId }) =>
				desk ? navigation.popTo("Dispatch", { jobId }) : navigation.replace("Job", { jobId })
			}
		/>
	);
}
