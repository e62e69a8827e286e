import { Buffer } from "node:buffer";
import { readyCompany } from "../../../core/tests/support/company";
import { SERVER_URL, server } from "../fakes/server";

export { ALL_PASS, AN_X, TWO_LINES, signIn } from "../../../core/tests/support/company";

/** The office has its own connection, so it can work while the phone has no signal. */
function callFromOffice(request) {
	const { network, call } = server.api;
	if (!network.offline) return call(request);
	// The switch is read as a call sets out, and is back off before the phone can notice.
	network.offline = false;
	const reply = call(request);
	network.offline = true;
	return reply;
}

export const signInOf = ({ token, userId, email }) => ({
	serverUrl: SERVER_URL,
	token,
	userId,
	email,
});

/** The sample company, with what its manager can read back from the server. */
export async function sampleCompany(settings) {
	const company = await readyCompany({ ...server.api, call: callFromOffice }, settings);
	const read = path => company.manager.ok(`GET ${path}`);
	const documents = async () => (await read("/documents")).items;
	const readAll = async (path, wanted) =>
		Promise.all((await documents()).filter(wanted).map(({ id }) => read(`${path}/${id}`)));
	const locked = (kind, path) => () => readAll(path, item => item.kind === kind && !item.setAside);

	return {
		...company,
		job: ({ id }) => read(`/jobs/${id}`),
		submissions: locked("submission", "/form-submissions"),
		inspections: locked("inspection", "/inspections"),
		invoices: locked("invoice", "/invoices"),
		setAside: () => readAll("/set-aside", item => item.setAside),
		fileText: async url => Buffer.from(await read(url)).toString(),
		cancel: ({ id }) =>
			company.dispatcher.ok(`PATCH /jobs/${id}/status`, {
				status: "cancelled",
				reason: "The customer got it started.",
			}),
		async reassign({ id }) {
			const { userId } = await company.hire("driver", "Second Driver");
			return company.dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: userId });
		},
	};
}

export const sentTo = route => server.requests.filter(request => request.route === route);

/** For the in-memory API's failure switches. */
export const isTo = route => request => `${request.method} ${request.path}` === route;
