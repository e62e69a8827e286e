import { serviceName } from "@towing/core/jobs/runSheet";
import { NO_CONSENT_PUBLISHED, lacksConsentForm } from "@towing/core/workflows/gates";
import {
	hasDropoff,
	serviceKeyOf,
	servicesOnOffer,
	stepsFor,
	workflowFor,
} from "@towing/core/workflows/versions";
import { optionsFrom } from "../../components/Choices";
import { Notice } from "../../components/Notice";
import { DraftedForm } from "../../components/records/DraftedForm";
import { useIsDesk } from "../../context/Look";
import { useDraft, useMoment, useRecords, useSave } from "../../store/hooks";

const DRAFT_ID = "new-job";

function serviceInput(records, typed) {
	const services = servicesOnOffer(records);
	const steps = stepsFor(records, typed).map(({ label }) => label);
	return {
		key: "serviceType",
		label: "Service",
		kind: "suggested",
		optionsLabel: "Your services",
		options: services.map(value => ({ value, label: serviceName({ serviceType: value }) })),
		chosen: services.find(service => serviceKeyOf(service) === serviceKeyOf(typed)),
		help: `${workflowFor(records, typed) ? "Its steps" : "The standard steps"}: ${steps.join(" › ")}`,
	};
}

const DROPOFF = {
	key: "dropoff.address",
	label: "Drop-off address",
	help: "Leave it empty if it is not known yet.",
};

const groupsFor = (records, serviceType) => [
	{ label: "Kind of job", inputs: [serviceInput(records, serviceType)] },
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
			...(hasDropoff(stepsFor(records, serviceType)) ? [DROPOFF] : []),
		],
	},
	{
		label: "When",
		inputs: [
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
	const initial = { serviceType: servicesOnOffer(records)[0], priority: "normal", runDate: today };
	const { serviceType } = { ...initial, ...useDraft(DRAFT_ID)?.values };
	const create = job =>
		save("createJob", {
			...job,
			dropoff: job.dropoff?.address?.trim() ? job.dropoff : null,
			workflowId: workflowFor(records, serviceType)?.id ?? null,
		});
	return (
		<DraftedForm
			draftId={DRAFT_ID}
			eyebrow="Dispatch"
			title="New job"
			onBack={navigation.goBack}
			groups={groupsFor(records, serviceType)}
			initial={initial}
			before={
				lacksConsentForm(stepsFor(records, serviceType), records) && (
					<Notice title={NO_CONSENT_PUBLISHED} />
				)
			}
			submitLabel="Create job"
			onSubmit={create}
			onDone={({ id: jobId }) =>
				desk ? navigation.popTo("Dispatch", { jobId }) : navigation.replace("Job", { jobId })
			}
		/>
	);
}
