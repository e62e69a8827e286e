const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// WebView has no browser build. With this stand-in, the phone's own signature pad runs there.
config.resolver.resolveRequest = (context, name, platform) =>
	platform === "web" && name === "react-native-webview"
		? { type: "sourceFile", filePath: path.join(__dirname, "components/WebView.web.js") }
		: context.resolveRequest(context, name, platform);

// Modules run when first used, and not all at launch.
config.transformer.getTransformOptions = async () => ({
	transform: { experimentalImportSupport: true, inlineRequires: true },
});

// On two cores, Metro would otherwise leave one idle.
config.maxWorkers = Math.max(2, config.maxWorkers);

module.exports = config;
