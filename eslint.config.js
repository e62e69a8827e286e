import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import imports, { createNodeResolver } from "eslint-plugin-import-x";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const TESTS = ["**/tests/**", "frontend/standIns/**"];

const ban = (...patterns) => ({
	"no-restricted-imports": [
		"error",
		{ patterns: patterns.map(([regex, message]) => ({ regex, message })) },
	],
});

const NO_BACKEND = ["(^|/)backend/", "The app and the server share only core."];
const NO_FRONTEND = ["(^|/)frontend/", "The app and the server share only core."];
const NO_STAND_INS = ["(^|/)(standIns|tests)/", "Stand-ins are for tests."];
const NO_HTTP = ["^axios$|services/(api|http|socket)$", "Screens write through the queue."];

const syntax = (...rules) => ({
	"no-restricted-syntax": ["error", ...rules.map(([selector, message]) => ({ selector, message }))],
});

const HERMES = [
	[
		"MemberExpression[object.name='Intl'][property.name=/^(RelativeTimeFormat|PluralRules|ListFormat)$/]",
		"Hermes lacks this.",
	],
	["MemberExpression[property.name=/^(formatToParts|toSorted|groupBy)$/]", "Hermes lacks this."],
];
const NO_CLOCK = [
	["NewExpression[callee.name='Date'][arguments.length=0]", "Time is an argument in core."],
	["MemberExpression[object.name='Date'][property.name='now']", "Time is an argument in core."],
	["MemberExpression[object.name='Math'][property.name='random']", "core is pure."],
];
const NO_OWN_LOOK = [
	["Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]", "Colours come from the theme."],
	["Property[key.name=/^font(Size|Weight|Family)$/]", "Type comes from the kit's Text."],
];

export default defineConfig([
	globalIgnores(["frontend/{dist,ios,android,.expo}/", "data/"]),
	js.configs.recommended,
	{
		plugins: { import: imports },
		settings: {
			"import-x/ignore": ["node_modules"],
			// Follows the workspace's link, so that names imported from core are checked too.
			"import-x/resolver-next": [createNodeResolver()],
		},
		rules: {
			eqeqeq: "error",
			"prefer-const": "error",
			"no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/named": "error",
			"import/no-unresolved": ["error", { ignore: ["^(?!\\.|@towing/)"] }],
		},
	},
	{
		files: ["{backend,bin,scripts,e2e,bench}/**", "core/tests/**", "*.js", "**/*.cjs"],
		languageOptions: { globals: globals.node },
	},
	{ files: ["{e2e,bench}/**"], languageOptions: { globals: globals.browser } },

	{
		files: ["core/**"],
		ignores: TESTS,
		rules: {
			...ban([
				"^(?!\\.|zod$|big\\.js$|canonicalize$|dequal$|papaparse$|escape-html$|colord|@noble/hashes/)|(^|/)(backend|frontend)/",
				"core is pure: no React, no Node and no I/O.",
			]),
			...syntax(...HERMES, ...NO_CLOCK),
		},
	},

	{ files: ["backend/**"], rules: ban(NO_FRONTEND) },
	{
		files: ["backend/{routes,controllers,pages,middleware}/**"],
		rules: ban(NO_FRONTEND, [
			"^sequelize$|/(models|database)/",
			"Only services reach the database.",
		]),
	},

	{
		files: ["frontend/**/*.js"],
		extends: [react.configs.flat["jsx-runtime"], reactHooks.configs.flat.recommended],
		languageOptions: {
			globals: {
				...globals["shared-node-browser"],
				__DEV__: "readonly",
				requestAnimationFrame: "readonly",
				process: "readonly",
			},
		},
		settings: { react: { version: "19" } },
		rules: {
			"react/jsx-uses-vars": "error",
			"react/jsx-no-undef": "error",
			"react/jsx-key": "error",
			...syntax(...HERMES),
		},
	},
	{ files: ["frontend/**/*.web.js"], languageOptions: { globals: globals.browser } },
	{
		files: ["frontend/tests/**"],
		languageOptions: { globals: { ...globals.jest, require: "readonly" } },
	},
	{ files: ["frontend/**"], rules: ban(NO_BACKEND) },
	{ files: ["frontend/**"], ignores: TESTS, rules: ban(NO_BACKEND, NO_STAND_INS) },
	{ files: ["frontend/{screens,components}/**"], rules: ban(NO_BACKEND, NO_STAND_INS, NO_HTTP) },
	{ files: ["frontend/screens/**"], rules: syntax(...HERMES, ...NO_OWN_LOOK) },
]);
