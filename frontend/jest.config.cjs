// Packages that ship only ES modules, JSX or TypeScript.
const TRANSFORMED = [
	"(@?react-native|@?expo)[^/]*",
	"@react-navigation",
	"standard-navigation",
	"@backpackapp-io",
	"@date-fns",
	"@noble",
	"@reduxjs",
	"canonicalize",
	"colord",
	"immer",
	"react-redux",
];

const projectFor = platform => ({
	preset: `jest-expo/${platform}`,
	displayName: platform,
	testMatch: ["<rootDir>/tests/**/*.test.js"],
	setupFilesAfterEnv: ["<rootDir>/tests/setup.js"],
	resolver: "react-native-worklets/jest/resolver.js",
	// It exports only an "import" condition, which Jest does not ask for.
	moduleNameMapper: {
		"^canonicalize$": "<rootDir>/../node_modules/canonicalize/lib/canonicalize.js",
	},
	transformIgnorePatterns: [
		`/node_modules/(?!(${TRANSFORMED.join("|")})/)`,
		"/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/",
	],
});

module.exports = {
	projects: ["ios", "android"].map(projectFor),
	// On two cores, Jest would otherwise leave one idle.
	maxWorkers: 2,
	// The first test of a file also waits for Babel.
	testTimeout: 120_000,
};
