import { serviceName } from "@towing/core/jobs/runSheet";
import { WORKFLOW_STARTERS } from "@towing/core/starters/workflows";
import { STANDARD_STEPS } from "@towing/core/workflows/steps";
import { latestWorkflows, serviceKeyOf } from "@towing/core/workflows/versions";
import { serviceSchema, stepName } from "@towing/core/workflows/workflowChecks";
import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Dialog } from "../../../components/Dialog";
import { EmptyState } from "../../../components/EmptyState";
import { Input } from "../../../components/Input";
import { Row, RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { useRecords } from "../../../store/hooks";
import { editWorkflow, workflowDraftsIn } from "../../../store/workflows";
import { StarterDialog } from "./StarterDialog";
import { WorkflowPills } from "./WorkflowPills";

const outlineOf = steps => steps.map(stepName).join(" › ");

/** Each service that is published or being edited here, by its key. */
function useServices() {
	const services = new Map(
		latestWorkflows(useRecords()).map(published => [published.serviceKey, { published }]),
	);
	for (const { workflow: draft } of workflowDraftsIn(useSelector(state => state.drafts))) {
		const key = serviceKeyOf(draft.serviceType);
		services.set(key, { ...services.get(key), draft });
	}
	return services;
}

function NewServiceDialog({ services, onAdded, onClose }) {
	const dispatch = useDispatch();
	const [name, setName] = useState("");
	const [problem, setProblem] = useState();
	function add() {
		const { data: serviceType, error } = serviceSchema.safeParse(name);
		if (error) return setProblem(error.issues[0].message);
		if (services.has(serviceKeyOf(serviceType)))
			return setProblem("You already have this service.");
		dispatch(editWorkflow(serviceType, {}));
		onAdded(serviceType);
	}
	return (
		<Dialog
			title="New service"
			message="It starts with the standard steps, for you to change."
			confirm={{ label: "Add service", onPress: add }}
			onClose={onClose}
		>
			<Input
				label="Service name"
				help="What dispatch calls it, such as Heavy tow or Lockout."
				autoFocus
				value={name}
				problem={problem}
				onChange={setName}
				onSubmitEditing={add}
			/>
		</Dialog>
	);
}

export function WorkflowsScreen({ navigation }) {
	const services = useServices();
	const [adding, setAdding] = useState(false);
	const [starter, setStarter] = useState();

	function open(serviceType) {
		setAdding(false);
		setStarter(undefined);
		navigation.navigate("Workflow", { serviceType });
	}

	const rows = retired =>
		[...services]
			.filter(([, { published }]) => Boolean(published?.retired) === retired)
			.map(([key, { published, draft }]) => {
				const workflow = published ?? draft;
				return (
					<Row
						key={key}
						icon="git-branch-outline"
						tone={retired ? "quiet" : "brand"}
						title={serviceName(workflow)}
						detail={outlineOf(workflow.steps)}
						aside={<WorkflowPills published={published} edited={Boolean(draft)} />}
						onPress={() => open(workflow.serviceType)}
					/>
				);
			});
	const starters = WORKFLOW_STARTERS.filter(each => !services.has(serviceKeyOf(each.serviceType)));

	return (
		<Screen
			title="Workflows"
			{...useTopLevelHeader()}
			action={{ label: "New service", icon: "add", onPress: () => setAdding(true) }}
		>
			{services.size === 0 && (
				<EmptyState icon="git-branch-outline" title="Shape each kind of job">
					A workflow sets a service's steps, its forms and its charges. Copy a starter, or add a
					service of your own.
				</EmptyState>
			)}
			<RowGroup label="Your services">{rows(false)}</RowGroup>
			<Text kind="caption">
				A service with no workflow uses the standard steps: {outlineOf(STANDARD_STEPS)}.
			</Text>
			<RowGroup label="Starters to copy in">
				{starters.map(each => (
					<Row
						key={each.serviceType}
						icon="copy-outline"
						title={each.serviceType}
						detail={each.about}
						onPress={() => setStarter(each)}
					/>
				))}
			</RowGroup>
			<RowGroup label="Retired">{rows(true)}</RowGroup>
			{adding && (
				<NewServiceDialog services={services} onAdded={open} onClose={() => setAdding(false)} />
			)}
			{starter && (
				<StarterDialog
					starter={starter}
					onCopied={() => open(starter.serviceType)}
					onClose={() => setStarter(undefined)}
				/>
			)}
		</Screen>
	);
}
