export const ASKS_FOR_SERVER = false;
export const DEFAULT_SERVER = location.origin;

export const LAUNCH_PROBLEM = isSecureContext
	? undefined
	: "This page was not loaded over HTTPS, so the browser cannot keep your work safe. Open it at an https:// address, or at 127.0.0.1 on the server itself.";

export const serverUrlFrom = () => location.origin;

export const setupTokenAtLaunch = () =>
	location.pathname === "/app/setup"
		? (new URLSearchParams(location.search).get("token") ?? undefined)
		: undefined;

export const forgetScreenAddress = () => history.replaceState(null, "", "/app/");
