import { Screen } from "../../../components/Screen";

export const WorkflowScreen = () => <Screen title="Workflow" />;
