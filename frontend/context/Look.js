import { createContext, use, useMemo } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";
import { lookFor } from "./palettes";

const LookContext = createContext(lookFor("light"));

/** `appearance` is "light", "dark" or "system". */
export function Look({ appearance, brandColour, children }) {
	const system = useColorScheme() === "dark" ? "dark" : "light";
	const scheme = appearance === "system" ? system : appearance;
	const look = useMemo(() => lookFor(scheme, brandColour), [scheme, brandColour]);
	return <LookContext value={look}>{children}</LookContext>;
}

export const useLook = () => use(LookContext);

export const useIsDesk = () => useWindowDimensions().width >= 900;
