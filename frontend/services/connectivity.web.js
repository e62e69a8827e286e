export function watchNetwork(listener) {
	const watching = new AbortController();
	addEventListener("online", () => listener(true), watching);
	addEventListener("offline", () => listener(false), watching);
	return () => watching.abort();
}
