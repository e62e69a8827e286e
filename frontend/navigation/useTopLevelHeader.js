import { useNavigation, useRoute } from "@react-navigation/native";
import { HomeTools, SyncPill } from "../components/records/SyncStatus";
import { useIsDesk } from "../context/Look";
import { useCompany, useMe } from "../store/hooks";
import { HOME_SCREENS } from "./menu";

/** The header of a screen on the menu. With a side bar, or at home, there is nowhere to go back to. */
export function useTopLevelHeader() {
	const navigation = useNavigation();
	const atHome = useRoute().name === HOME_SCREENS[useMe().role];
	const desk = useIsDesk();
	return {
		eyebrow: useCompany().name,
		aside: atHome ? <HomeTools /> : <SyncPill />,
		onBack: atHome || desk ? undefined : navigation.goBack,
	};
}
