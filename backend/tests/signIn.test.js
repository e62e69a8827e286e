import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { describe, test } from "node:test";
import { DAY, MINUTE } from "@towing/core/values/time";
import { callerOf, emptyCompany, signIn } from "../../core/tests/support/company.js";
import { aPng, upload } from "./support/samples.js";
import {
	assertRefused,
	atOnce,
	laterBy,
	rowsOf,
	serverForFile,
	statusesOf,
} from "./support/scenario.js";

const api = serverForFile();
const anyone = callerOf(api);

const anAddress = () => `${randomUUID()}@sample.example`;
const otherThan = code => (code === "000000" ? "000001" : "000000");
const enter = (email, code, rest) => anyone.send("POST /auth/verify", { email, code, ...rest });

async function codeFor(email) {
	await anyone.ok("POST /auth/code", { email });
	return api.lastCodeFor(email);
}

async function memberWithCode() {
	const { email } = (await emptyCompany(api)).manager;
	return { email, code: await codeFor(email) };
}

describe("the set-up link", () => {
	const setUp = (token, changes) =>
		anyone.send("POST /setup", {
			token,
			company: {
				name: "Sample Towing",
				timeZone: "UTC",
				currency: "usd",
				taxRatePct: 0,
				invoicePrefix: "",
				...changes,
			},
			manager: { displayName: "Sample Manager", email: anAddress() },
		});

	test("makes an empty company and signs its manager in", async () => {
		const { status, body } = await setUp(api.newSetupToken());
		assert.equal(status, 201);
		assert.equal(body.membership.role, "manager");
		const { companies, members, ...rest } = (await callerOf(api, body).ok("GET /sync")).records;
		assert.equal(companies[0].currency, "USD");
		assert.deepEqual(members, [body.membership]);
		assert.deepEqual(Object.values(rest).flat(), []);
	});

	test("works once, even when it is used five times at once", async () => {
		const token = api.newSetupToken();
		assert.deepEqual(statusesOf(await atOnce(5, () => setUp(token))), [201, 409, 409, 409, 409]);
		assertRefused(await setUp(token), 409, "setup_link_used");
	});

	test("is not spent by a mistake in the form", async () => {
		const token = api.newSetupToken();
		const { fields } = assertRefused(await setUp(token, { timeZone: "Mars/Base" }), 422, "invalid");
		assert.deepEqual(Object.keys(fields), ["company.timeZone"]);
		assert.equal((await setUp(token)).status, 201);
	});

	test("cannot be made up, swapped with a sign-in, or used after a week", async t => {
		const { manager } = await emptyCompany(api);
		const token = api.newSetupToken();
		assertRefused(await setUp("made-up"), 403, "setup_link_invalid");
		assertRefused(await setUp(manager.token), 403, "setup_link_invalid");
		assertRefused(await callerOf(api, { token }).send("GET /sync"), 401, "not_signed_in");
		laterBy(t, 7 * DAY + MINUTE);
		assertRefused(await setUp(token), 403, "setup_link_invalid");
	});
});

describe("a sign-in code", () => {
	test("is printed on the console, and signs in once, however the address is typed", async () => {
		const { email, code } = await memberWithCode();
		assert.match(api.printed.at(-1), new RegExp(`^Sign-in code for ${email}: \\d{6}$`));
		const { body } = await enter(` ${email.toUpperCase()} `, code);
		assert.equal((await callerOf(api, body).ok("GET /sync")).membership.email, email);
		assertRefused(await enter(email, code), 422, "wrong_code");
	});

	test("signs in once when it is entered five times at once", async () => {
		const { email, code } = await memberWithCode();
		assert.deepEqual(
			statusesOf(await atOnce(5, () => enter(email, code))),
			[200, 422, 422, 422, 422],
		);
	});

	test("is random, and is stored only as a hash", async () => {
		const email = anAddress();
		const codes = [];
		for (let count = 0; count < 8; count++) codes.push(await codeFor(email));
		assert.ok(new Set(codes).size >= 7);
		const [row] = await rowsOf(api, `SELECT * FROM "signInCodes" WHERE email = $1`, email);
		assert.deepEqual(Object.keys(row), ["email", "hash", "tries", "expiresAt"]);
		assert.match(row.hash, /^[\da-f]{64}$/);
	});

	test("works for ten minutes", async t => {
		const [prompt, late] = [await memberWithCode(), await memberWithCode()];
		laterBy(t, 9 * MINUTE);
		assert.equal((await enter(prompt.email, prompt.code)).status, 200);
		laterBy(t, MINUTE + 1);
		assertRefused(await enter(late.email, late.code), 422, "wrong_code");
	});

	test("still works on the fifth try", async () => {
		const { email, code } = await memberWithCode();
		for (const reply of await atOnce(4, () => enter(email, otherThan(code)))) {
			assert.ok(assertRefused(reply, 422, "wrong_code").fields.code);
		}
		assert.equal((await enter(email, code)).status, 200);
	});

	test("is dead after five wrong tries, and parallel guesses get no more", async () => {
		const { email, code } = await memberWithCode();
		await atOnce(20, () => enter(email, otherThan(code)));
		const counted = await rowsOf(api, `SELECT tries FROM "signInCodes" WHERE email = $1`, email);
		assert.deepEqual(counted, [{ tries: 5 }]);
		assertRefused(await enter(email, code), 422, "wrong_code");
		assert.equal((await enter(email, await codeFor(email))).status, 200);
	});

	test("is sent to a non-member too, who learns to ask for an invite only by entering it", async () => {
		const email = anAddress();
		assert.equal((await anyone.send("POST /auth/code", { email })).status, 204);
		const code = api.lastCodeFor(email);
		assertRefused(await enter(email, otherThan(code)), 422, "wrong_code");
		const { message } = assertRefused(await enter(email, code), 403, "no_membership");
		assert.equal(message, "Ask your company admin for an invite.");
	});

	test("lets someone in two companies choose, without a second code", async () => {
		const { email, companyId } = (await emptyCompany(api, { name: "Sample A" })).manager;
		const { manager } = await emptyCompany(api, { name: "Sample B" });
		await manager.ok("POST /members", { email, role: "driver", displayName: "Sample" });
		const code = await codeFor(email);
		assert.deepEqual(assertRefused(await enter(email, code), 409, "choose_company").companies, [
			{ id: companyId, name: "Sample A" },
			{ id: manager.companyId, name: "Sample B" },
		]);
		assertRefused(await enter(email, code, { companyId: randomUUID() }), 403, "no_membership");
		const { membership } = (await enter(email, code, { companyId: manager.companyId })).body;
		assert.deepEqual([membership.companyId, membership.role], [manager.companyId, "driver"]);
	});

	test("reaches 50 people who sign in from one address", async () => {
		const { hire } = await emptyCompany(api);
		const drivers = await atOnce(50, () => hire("driver"));
		assert.equal(new Set(drivers.map(({ token }) => token)).size, 50);
	});

	test("cannot flood one mailbox, and the last one sent still works", async () => {
		const { email } = (await emptyCompany(api)).manager;
		for (let count = 0; count < 10; count++) await codeFor(email);
		const refused = await anyone.send("POST /auth/code", { email: email.toUpperCase() });
		assertRefused(refused, 429, "too_often");
		assert.ok(refused.headers["retry-after"] > 0);
		assert.equal((await enter(email, api.lastCodeFor(email))).status, 200);
	});
});

describe("a sign-in", () => {
	test("ends on signing out, on that device only", async () => {
		const { manager } = await emptyCompany(api);
		const elsewhere = await signIn(api, manager.email);
		assert.equal((await manager.send("POST /auth/sign-out")).status, 204);
		assertRefused(await manager.send("GET /sync"), 401, "not_signed_in");
		assert.equal((await elsewhere.send("GET /sync")).status, 200);
	});

	test("lasts 90 days", async t => {
		const { manager } = await emptyCompany(api);
		laterBy(t, 89 * DAY);
		assert.equal((await manager.send("GET /trucks")).status, 200);
		laterBy(t, DAY + MINUTE);
		assertRefused(await manager.send("GET /trucks"), 401, "not_signed_in");
	});

	test("follows a change of role at once", async () => {
		const { manager, hire } = await emptyCompany(api);
		const second = await hire("manager");
		await second.ok("PATCH /company", { phone: "555-0100" });
		await manager.ok(`PATCH /members/${second.userId}`, { role: "driver" });
		assertRefused(await second.send("PATCH /company", {}), 403, "wrong_role");
	});

	test("of a deactivated driver can only hand over evidence, for 30 days", async t => {
		const { manager, hire } = await emptyCompany(api);
		const driver = await hire("driver");
		await manager.ok(`PATCH /members/${driver.userId}`, { active: false });
		const handOver = () => driver.send("POST /set-aside", { kind: "submission", payload: {} });

		assertRefused(await driver.send("GET /sync"), 401, "deactivated");
		assertRefused(await enter(driver.email, await codeFor(driver.email)), 403, "no_membership");
		laterBy(t, 29 * DAY);
		assert.equal((await handOver()).status, 201);
		assertRefused(await driver.send(`GET ${await upload(driver, aPng())}`), 401, "deactivated");
		laterBy(t, DAY + MINUTE);
		assertRefused(await handOver(), 401, "not_signed_in");
	});

	test("is kept by one of two managers who deactivate each other at once", async () => {
		const { manager, hire } = await emptyCompany(api);
		const second = await hire("manager");
		const replies = await Promise.all([
			manager.send(`PATCH /members/${second.userId}`, { active: false }),
			second.send(`PATCH /members/${manager.userId}`, { active: false }),
		]);
		assert.equal(replies.filter(({ status }) => status === 200).length, 1);
	});
});
