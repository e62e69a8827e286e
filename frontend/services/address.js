import { invalidFields } from "@towing/core/refusals";

/** A phone can be pointed at any company's server. A browser belongs to the one that served it. */
export const ASKS_FOR_SERVER = true;
export const DEFAULT_SERVER = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
export const LAUNCH_PROBLEM = undefined;

export function serverUrlFrom(typed) {
	const [, scheme = "https", host] =
		typed
			.trim()
			.toLowerCase()
			.match(/^(?:(https?):\/\/)?([^\s/]+)(\/\S*)?$/) ?? [];
	if (!host)
		throw invalidFields({ server: "Enter the server's address, such as tow.example.com." });
	if (scheme === "http" && !__DEV__) {
		throw invalidFields({
			server: "The address must begin with https://, so that data is encrypted.",
		});
	}
	return `${scheme}://${host}`;
}

/** Set-up links open in the browser, and a phone has no address bar to reset. */
export const setupTokenAtLaunch = () => undefined;
export const forgetScreenAddress = () => undefined;
