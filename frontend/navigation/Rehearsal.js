import { NavigationContainer, NavigationIndependentTree } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useState } from "react";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { Provider, useDispatch } from "react-redux";
import { EmptyState } from "../components/EmptyState";
import { Screen } from "../components/Screen";
import { openRehearsal } from "../store/rehearsal";
import { JOB_SCREENS } from "./jobScreens";

const Stack = createNativeStackNavigator();

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const EndScreen = ({ onRestart }) => (
	<Screen title="Pretend job">
		<EmptyState
			icon="play-circle-outline"
			title="Nothing was saved"
			action={{ label: "Start again", onPress: onRestart }}
		/>
	</Screen>
);

const PretendScreens = memo(function PretendScreens({ route, onRestart }) {
	return (
		<NavigationIndependentTree>
			<NavigationContainer
				documentTitle={{ enabled: false }}
				initialState={{ routes: [{ name: "End" }, route] }}
			>
				<Stack.Navigator screenOptions={{ headerShown: false }}>
					<Stack.Screen name="End">{() => <EndScreen onRestart={onRestart} />}</Stack.Screen>
					{Object.entries(JOB_SCREENS).map(([name, [, , component, options]]) => (
						<Stack.Screen key={name} name={name} component={component} options={options} />
					))}
				</Stack.Navigator>
			</NavigationContainer>
		</NavigationIndependentTree>
	);
});

/**
 * The driver's real screens, on a pretend job that follows `workflow`. `begin` is a thunk that gives
 * the first route. Both are read once: give a new `key` to start again. `children` can use the
 * pretend store.
 */
export function Rehearsal({ workflow, begin, onRestart, children }) {
	const dispatch = useDispatch();
	const [{ store, route }] = useState(() => {
		const opened = dispatch(openRehearsal(workflow));
		return { store: opened, route: opened.dispatch(begin) };
	});
	return (
		<Provider store={store}>
			<SafeAreaInsetsContext value={NO_INSETS}>
				{children}
				<PretendScreens route={route} onRestart={onRestart} />
			</SafeAreaInsetsContext>
		</Provider>
	);
}
