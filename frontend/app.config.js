import { withEntitlementsPlist } from "expo/config-plugins.js";

const BUNDLE_ID = "example.towingdriverworkflow";

// Expo adds Apple's push entitlement wherever expo-notifications is installed. Local ones need none.
const withoutRemotePush = config =>
	withEntitlementsPlist(config, plist => {
		delete plist.modResults["aps-environment"];
		return plist;
	});

export default {
	name: "Towing Driver Workflow",
	slug: "towing-driver-workflow",
	version: "0.1.0",
	platforms: ["ios", "android", "web"],
	userInterfaceStyle: "automatic",
	ios: { bundleIdentifier: BUNDLE_ID, supportsTablet: true },
	// A restored backup would bring back a queue that has long been sent.
	android: { package: BUNDLE_ID, allowBackup: false },
	web: { output: "single" },
	experiments: { baseUrl: "/app" },
	plugins: [
		withoutRemotePush,
		"expo-secure-store",
		[
			"expo-image-picker",
			{
				cameraPermission: "Photos of the truck and the vehicle go on your inspections and forms.",
				photosPermission: "You can add a photo from your library to an inspection or a form.",
				microphonePermission: false,
			},
		],
		[
			"expo-location",
			{
				locationWhenInUsePermission: "Your inspection report says where the truck was checked.",
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				motionUsagePermission: false,
			},
		],
	],
};
