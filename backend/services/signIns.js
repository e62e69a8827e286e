import { randomUUID } from "node:crypto";
import { HANDOVER_PERIOD, SIGN_IN_LIFETIME } from "@towing/core/company/signIn";
import { Refusal } from "@towing/core/refusals";
import { isoTime, shiftedBy } from "@towing/core/values/time";
import jwt from "jsonwebtoken";
import { companyStore } from "../database/companyStore.js";
import { audit } from "./audit.js";

const TOKEN = { audience: "sign-in" };

const whoIsSignedIn = ({ members, companies }) =>
	`SELECT ${members.recordSql} AS member, ${companies.recordSql} AS company
	FROM "signIns" JOIN members USING ("userId") JOIN companies ON companies.id = members."companyId"
	WHERE "signIns".id = $1 AND "expiresAt" > $2`;

/** The token only names a stored sign-in, so that it can be revoked. */
export async function startSignIn({ database, secret }, membership, now) {
	const { userId, companyId } = membership;
	const id = randomUUID();
	await database.transaction(async () => {
		await database.models.signIns.create({
			id,
			userId,
			expiresAt: shiftedBy(now, SIGN_IN_LIFETIME),
		});
		const caller = { store: companyStore(database, companyId), actor: membership, now };
		audit(caller, { action: "signIn", recordId: userId });
	});
	return { token: jwt.sign({}, secret, { ...TOKEN, jwtid: id }), membership };
}

function signInIdOf(token, secret) {
	try {
		return jwt.verify(token, secret, { ...TOKEN, algorithms: ["HS256"] }).jti;
	} catch {
		throw new Refusal("not_signed_in");
	}
}

/** Everything that a signed-in request may use. It has no way to reach another company. */
export function callerFor({ database, settings, realtime }, { actor, company, now }) {
	return { store: companyStore(database, company.id), actor, company, now, settings, realtime };
}

export async function identify(server, token) {
	const { prepared, models } = server.database;
	const signInId = signInIdOf(token, server.secret);
	const now = isoTime(Date.now());
	const [found] = await prepared({ text: whoIsSignedIn(models), values: [signInId, now] });
	if (!found) throw new Refusal("not_signed_in");
	const actor = JSON.parse(found.member);
	if (!actor.active && shiftedBy(actor.deactivatedAt, HANDOVER_PERIOD) < now) {
		throw new Refusal("not_signed_in");
	}
	return {
		...callerFor(server, { actor, company: JSON.parse(found.company), now }),
		signInId,
		async signOut() {
			await models.signIns.destroy({ where: { id: signInId } });
			server.realtime.disconnectSignIn(signInId);
		},
	};
}

export const bearerToken = headers => headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
