import { Linking, Platform } from "react-native";

const MAPS = Platform.select({ ios: "maps://?daddr=", android: "geo:0,0?q=" });

export const CAN_NAVIGATE = Boolean(MAPS);

export const navigateTo = ({ address }) => Linking.openURL(MAPS + encodeURIComponent(address));

export const dial = phone => Linking.openURL(`tel:${phone.replace(/[^\d+]/g, "")}`);
