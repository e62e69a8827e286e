import { createHmac, randomInt } from "node:crypto";
import { CODE_DIGITS, CODE_LIFETIME, CODE_TRIES } from "@towing/core/company/signIn";
import { Refusal } from "@towing/core/refusals";
import { shiftedBy } from "@towing/core/values/time";
import { Op, literal } from "sequelize";
import { findRecords } from "../database/records.js";
import { startSignIn } from "./signIns.js";

const hashOf = (secret, email, code) =>
	createHmac("sha256", secret).update(`${email} ${code}`).digest("hex");

/** Anyone gets a code, so that asking for one does not reveal who works here. */
export async function sendCode({ email }, { server: { database, secret, mailer }, now }) {
	const { signInCodes } = database.models;
	const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0");
	await signInCodes.destroy({ where: { expiresAt: { [Op.lt]: now } } });
	await signInCodes.upsert({
		email,
		hash: hashOf(secret, email, code),
		tries: 0,
		expiresAt: shiftedBy(now, CODE_LIFETIME),
	});
	await mailer.sendCode(email, code);
}

async function chooseMembership(database, { email, companyId }) {
	const members = await findRecords(database, "members", { where: { email, active: true } });
	const choices = members.filter(member => !companyId || member.companyId === companyId);
	if (choices.length === 0) throw new Refusal("no_membership");
	if (choices.length === 1) return choices[0];
	const companies = await database.models.companies.findAll({
		where: { id: choices.map(member => member.companyId) },
		attributes: ["id", "name"],
		order: ["name"],
		raw: true,
	});
	throw new Refusal("choose_company", undefined, { companies });
}

export async function enterCode(input, { server, now }) {
	const { models } = server.database;
	const { email, code } = input;
	const hash = hashOf(server.secret, email, code);
	const wrongCode = new Refusal("wrong_code");
	wrongCode.details = { fields: { code: wrongCode.message } };

	// One statement judges the guess and counts it, so parallel guesses get no extra tries.
	const [, [judged]] = await models.signInCodes.update(
		{ tries: literal(`tries + (hash <> '${hash}')::integer`) },
		{
			where: { email, tries: { [Op.lt]: CODE_TRIES }, expiresAt: { [Op.gt]: now } },
			returning: true,
		},
	);
	if (judged?.hash !== hash) throw wrongCode;

	const membership = await chooseMembership(server.database, input);
	const spent = await models.signInCodes.destroy({ where: { email, hash } });
	if (spent === 0) throw wrongCode;
	return startSignIn(server, membership, now);
}
