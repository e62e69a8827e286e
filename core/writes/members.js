import { z } from "zod";
import { EVERYONE, MANAGERS } from "../company/roles.js";
import { allOf, lookUp } from "../records/collections.js";
import { Refusal, mustExist } from "../refusals.js";
import { email, looseText, reference, requiredText } from "../values/schemas.js";
import { act, creation, editedValues, optionalEach } from "./inputs.js";
import { changeTo } from "./perform.js";

const details = {
	displayName: requiredText("the person's name"),
	email,
	role: z.enum(EVERYONE, "Choose a role."),
	phone: looseText("the phone number", 40).optional(),
	certificateNumber: looseText("the certificate number").optional(),
	active: z.boolean().optional(),
};

function saveMember(member, { records, now }) {
	const others = allOf(records.members).filter(({ userId }) => userId !== member.userId);
	if (others.some(other => other.email === member.email)) {
		const message = `${member.email} already belongs to someone here.`;
		throw new Refusal("duplicate", message, { fields: { email: message } });
	}
	if (![member, ...others].some(({ role, active }) => active && role === "manager")) {
		throw new Refusal("last_manager");
	}
	const deactivatedAt = member.active ? null : (member.deactivatedAt ?? now);
	return changeTo("members", { ...member, deactivatedAt });
}

export const addMember = {
	route: "POST /members",
	roles: MANAGERS,
	creates: "members",
	schema: creation(details),
	describe: ({ displayName }) => `Add ${displayName}`,
	decide: (input, context) =>
		saveMember(
			{
				userId: input.id,
				phone: "",
				certificateNumber: "",
				active: true,
				...editedValues(input, details),
			},
			context,
		),
};

export const editMember = {
	route: "PATCH /members/:userId",
	roles: MANAGERS,
	schema: act({ userId: reference("person"), ...optionalEach(details) }),
	describe: ({ userId }, records) => `Change ${records.members[userId].displayName}`,
	decide(input, context) {
		const member = mustExist(lookUp(context.records.members, input.userId), "person");
		return saveMember({ ...member, ...editedValues(input, details) }, context);
	},
};
