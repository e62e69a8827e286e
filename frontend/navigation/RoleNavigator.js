import {
	DefaultTheme,
	NavigationContainer,
	useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { OFFICE, hasRole } from "@towing/core/company/roles";
import { useEffect, useMemo, useState } from "react";
import { View } from "react-native";
import { useDispatch } from "react-redux";
import { useIsDesk, useLook } from "../context/Look";
import { receivePushes } from "../store/push";
import { HOME_SCREENS } from "./menu";
import { openSubject } from "./openSubject";
import { screensFor } from "./screens";
import { SideBar } from "./SideBar";

const { Navigator, Screen } = createNativeStackNavigator();

/** Gives the navigator's `onReady`. A tap that launched the app waits for it. */
function usePushes(navigator) {
	const dispatch = useDispatch();
	const [ready, setReady] = useState(false);
	useEffect(
		() => (ready ? dispatch(receivePushes(subject => openSubject(navigator, subject))) : undefined),
		[ready, dispatch, navigator],
	);
	return () => setReady(true);
}

/** Only the screens of the signed-in role are mounted, so no link can open another's. */
export function RoleNavigator({ role, companyName }) {
	const navigator = useNavigationContainerRef();
	const onReady = usePushes(navigator);
	const { colours, scheme } = useLook();
	const hasSideBar = useIsDesk() && hasRole({ role }, OFFICE);
	const home = HOME_SCREENS[role];
	const screens = useMemo(() => screensFor(role), [role]);
	const linking = useMemo(() => {
		const paths = Object.fromEntries(screens.map(({ name, path }) => [name, path]));
		return {
			prefixes: [],
			enabled: process.env.EXPO_OS === "web",
			config: { path: "app", initialRouteName: home, screens: paths },
		};
	}, [screens, home]);
	const theme = useMemo(
		() => ({
			...DefaultTheme,
			dark: scheme === "dark",
			colors: { ...DefaultTheme.colors, background: colours.page },
		}),
		[scheme, colours],
	);

	function openFromMenu(name) {
		const routes = [...new Set([home, name])].map(each => ({ name: each }));
		navigator.reset({ index: routes.length - 1, routes });
	}

	const layout = ({ state, children }) => (
		<View style={{ flex: 1, flexDirection: "row" }}>
			{hasSideBar && (
				<SideBar openScreens={state.routes.map(({ name }) => name)} onOpen={openFromMenu} />
			)}
			<View role="main" style={{ flex: 1 }}>
				{children}
			</View>
		</View>
	);

	return (
		<NavigationContainer
			ref={navigator}
			onReady={onReady}
			theme={theme}
			linking={linking}
			documentTitle={{ formatter: () => companyName }}
		>
			<Navigator initialRouteName={home} screenOptions={{ headerShown: false }} layout={layout}>
				{screens.map(({ name, component, options }) => (
					<Screen key={name} name={name} component={component} options={options} />
				))}
			</Navigator>
		</NavigationContainer>
	);
}
