import { Screen } from "../../../components/Screen";

export const WorkflowsScreen = () => <Screen title="Workflows" />;
