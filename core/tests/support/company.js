// Builds a company through the API alone, so it serves the real server and the in-memory one.
import { consentStarter } from "../../starters/consent.js";
import { inspectionStarter } from "../../starters/inspection.js";

let people = 0;

export const AN_X = {
	signerName: "Sample Signer",
	width: 300,
	height: 150,
	strokes: [
		[
			[20, 20, 0],
			[60, 60, 90],
		],
		[
			[60, 20, 300],
			[20, 60, 390],
		],
	],
};

export const ALL_PASS = Object.fromEntries(
	inspectionStarter.fields
		.filter(({ type }) => type === "passfail")
		.map(({ key }) => [key, { result: "pass" }]),
);

export const A_TOW = {
	customerName: "Sample Customer",
	customerPhone: "555-0142",
	vehicle: { plate: "ABCD 123", make: "Honda", model: "Civic", colour: "Silver" },
	pickup: { address: "410 Harbour Road" },
	dropoff: { address: "88 Mill Street" },
	serviceType: "tow",
	priority: "normal",
};

export const TWO_LINES = [
	{ description: "Hook-up", qty: 1, unitPrice: 95 },
	{ description: "Towing, per mile", qty: 2, unitPrice: 10 },
];

/**
 * Someone calling the API. `send("POST /jobs", body, { headers, file })` gives the whole reply;
 * `ok` gives its body, and throws unless it was a success.
 */
export function callerOf(api, { token, membership } = {}) {
	function send(route, body, { headers, file } = {}) {
		const [method, path] = route.split(" ");
		const signedIn = token && { authorization: `Bearer ${token}` };
		return api.call({ method, path, body, file, headers: { ...signedIn, ...headers } });
	}
	async function ok(route, ...rest) {
		const { status, body } = await send(route, ...rest);
		if (status >= 300) throw new Error(`${route} gave ${status}: ${JSON.stringify(body)}`);
		return body;
	}
	return { ...membership, token, send, ok };
}

export async function signIn(api, email) {
	const anyone = callerOf(api);
	await anyone.ok("POST /auth/code", { email });
	return callerOf(
		api,
		await anyone.ok("POST /auth/verify", { email, code: api.lastCodeFor(email) }),
	);
}

export async function emptyCompany(api, settings) {
	const setup = {
		token: api.newSetupToken(),
		company: {
			name: "Sample Towing",
			timeZone: "America/Los_Angeles",
			currency: "USD",
			taxRatePct: 10,
			invoicePrefix: "ST-",
			...settings,
		},
		manager: { displayName: "Sample Manager", email: `manager${++people}@sample.example` },
	};
	const manager = callerOf(api, await callerOf(api).ok("POST /setup", setup));
	return {
		manager,
		async hire(role, displayName = `Sample ${role}`) {
			const email = `${role}${++people}@sample.example`;
			await manager.ok("POST /members", { email, role, displayName });
			return signIn(api, email);
		},
		async publish(template) {
			const { id } = await manager.ok("POST /templates", template);
			const { version } = await manager.ok(`POST /templates/${id}/publish`);
			return { templateId: id, templateVersion: version };
		},
	};
}

/** A company with a driver, a dispatcher, a truck, two rates and both starter forms. */
export async function readyCompany(api, settings) {
	const company = await emptyCompany(api, settings);
	const { manager, hire, publish } = company;
	const driver = await hire("driver", "Sample Driver");
	const dispatcher = await hire("dispatcher", "Sample Dispatcher");
	const truck = await manager.ok("POST /trucks", { plate: "FLAT 12", type: "flatbed" });
	for (const { description, unitPrice } of TWO_LINES) {
		await manager.ok("POST /rates", { description, unitPrice });
	}
	const inspectionForm = await publish(inspectionStarter);
	const consentForm = await publish(consentStarter);

	const inspectionBody = changes => ({
		...inspectionForm,
		truckId: truck.id,
		odometer: 84_210,
		answers: ALL_PASS,
		signature: AN_X,
		...changes,
	});
	const consentBody = (jobId, changes) => ({
		...consentForm,
		jobId,
		answers: { agreed: true },
		signature: AN_X,
		...changes,
	});

	return {
		...company,
		...{ driver, dispatcher, truck, inspectionForm, consentForm, inspectionBody, consentBody },

		async startShift(who = driver) {
			const { id: inspectionId } = await who.ok("POST /inspections", inspectionBody());
			return who.ok("POST /shifts", { inspectionId });
		},

		/** A job of the driver's that has reached "assigned", "en_route" or "on_scene". */
		async jobAt(status, { who = driver, ...details } = {}) {
			const { id } = await dispatcher.ok("POST /jobs", { ...A_TOW, ...details });
			let job = await dispatcher.ok(`POST /jobs/${id}/assign`, { driverId: who.userId });
			for (const step of ["en_route", "on_scene"]) {
				if (job.status !== status) job = await who.ok(`PATCH /jobs/${id}/status`, { step });
			}
			return job;
		},
	};
}
