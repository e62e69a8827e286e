/**
 * Two tabs would overwrite each other's queue, so the newest takes over. It asks the other to
 * finish saving first, and takes the lock by force only from one that is frozen.
 * `onLost` is called when this tab must stop. Resolves to a function that lets go.
 */
export function claimSoleWindow(scope, onLost) {
	const tabs = new BroadcastChannel(scope);
	return new Promise(claimed => {
		const hold = () =>
			new Promise(release => {
				tabs.onmessage = onLost;
				claimed(() => {
					tabs.close();
					release();
				});
			});
		const patience = AbortSignal.timeout(3000);
		tabs.postMessage("taking over");
		navigator.locks
			.request(scope, { signal: patience }, hold)
			.catch(error =>
				error === patience.reason
					? navigator.locks.request(scope, { steal: true }, hold)
					: onLost(),
			)
			.catch(onLost);
	});
}
