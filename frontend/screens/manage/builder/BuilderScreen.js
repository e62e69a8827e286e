import { Screen } from "../../../components/Screen";

export const BuilderScreen = () => <Screen title="Form" />;
