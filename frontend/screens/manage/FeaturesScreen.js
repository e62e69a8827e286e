import { Screen } from "../../components/Screen";

export const FeaturesScreen = () => <Screen title="Features" />;
