import { randomUUID } from "node:crypto";
import { foundCompany } from "@towing/core/company/settings";
import { SETUP_LINK_LIFETIME } from "@towing/core/company/signIn";
import { Refusal } from "@towing/core/refusals";
import jwt from "jsonwebtoken";
import { publicUrlOf } from "../config/settings.js";
import { companyStore } from "../database/companyStore.js";
import { isDuplicate } from "../database/prepared.js";
import { audit } from "./audit.js";
import { startSignIn } from "./signIns.js";

const TOKEN = { audience: "setup" };

/** The token's id becomes the company's, which is what makes the link work only once. */
export const newSetupToken = secret =>
	jwt.sign({}, secret, { ...TOKEN, jwtid: randomUUID(), expiresIn: SETUP_LINK_LIFETIME / 1000 });

export const newSetupLink = ({ settings, secret }) =>
	`${publicUrlOf(settings)}/app/setup?token=${newSetupToken(secret)}`;

function companyIdIn(token, secret) {
	try {
		return jwt.verify(token, secret, { ...TOKEN, algorithms: ["HS256"] }).jti;
	} catch {
		throw new Refusal("setup_link_invalid");
	}
}

export const hasCompany = async ({ database }) =>
	Boolean(await database.models.companies.findOne());

export async function setUpCompany(input, { server, now }) {
	const { database, secret } = server;
	const companyId = companyIdIn(input.token, secret);
	const { company, manager } = foundCompany(input, { companyId, userId: randomUUID() });
	const store = companyStore(database, companyId);
	try {
		await store.transaction(() => {
			store.insert("companies", company);
			store.insert("members", manager);
			audit({ store, actor: manager, now }, { action: "setUp", recordId: companyId });
		});
	} catch (error) {
		throw isDuplicate(error) ? new Refusal("setup_link_used") : error;
	}
	return startSignIn(server, manager, now);
}
