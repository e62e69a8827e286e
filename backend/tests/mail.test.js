import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { SMTPServer } from "smtp-server";
import { callerOf, emptyCompany } from "../../core/tests/support/company.js";
import { assertRefused, serverForFile } from "./support/scenario.js";

const inbox = [];
let mailServer;

async function startMailServer(port) {
	mailServer = new SMTPServer({
		disabledCommands: ["STARTTLS"],
		disableReverseLookup: true,
		onAuth: ({ username, password }, _session, done) =>
			password === "sample-password" ? done(null, { user: username }) : done(new Error("No")),
		async onData(stream, { envelope }, done) {
			const to = envelope.rcptTo.map(({ address }) => address);
			inbox.push({ from: envelope.mailFrom.address, to, source: await text(stream) });
			done();
		},
	});
	await once(mailServer.listen(port, "127.0.0.1"), "listening");
	return mailServer.server.address().port;
}

const stopMailServer = () => new Promise(resolve => mailServer.close(resolve));
after(stopMailServer);

const api = serverForFile(async () => ({
	SMTP_URL: `smtp://sample:sample-password@127.0.0.1:${await startMailServer(0)}`,
	PUBLIC_URL: "https://tow.sample.example/",
}));
const anyone = callerOf(api);

test("with SMTP_URL, the code is e-mailed and not printed", async () => {
	const { email } = (await emptyCompany(api)).manager;
	await anyone.ok("POST /auth/code", { email });
	const { from, to, source } = inbox.at(-1);
	assert.deepEqual([from, to], ["no-reply@tow.sample.example", [email]]);
	assert.deepEqual(api.printed, []);
	const [, code] = source.match(/^Subject: Your sign-in code is (\d{6})/m);
	assert.equal((await anyone.ok("POST /auth/verify", { email, code })).membership.email, email);
});

test("while the mail server is down, nobody is told that a code was sent", async t => {
	const fault = t.mock.method(api.server.log, "fault", () => {});
	const email = "someone@sample.example";
	const { port } = mailServer.server.address();
	await stopMailServer();
	assertRefused(await anyone.send("POST /auth/code", { email }), 503, "mail_unavailable");
	assert.equal(fault.mock.callCount(), 1);

	await startMailServer(port);
	await anyone.ok("POST /auth/code", { email });
	assert.deepEqual(inbox.at(-1).to, [email]);
});

test("a customer's link is under PUBLIC_URL", async () => {
	const { manager } = await emptyCompany(api);
	const copyToken = "a".repeat(32);
	const kept = await manager.ok("POST /set-aside", { kind: "invoice", payload: { copyToken } });
	assert.equal(kept.documentUrl, `https://tow.sample.example/copy/${copyToken}`);
});
