import { CODE_LIFETIME } from "@towing/core/company/signIn";
import { Refusal } from "@towing/core/refusals";
import { MINUTE } from "@towing/core/values/time";
import nodemailer from "nodemailer";

const PATIENCE = { connectionTimeout: 8000, greetingTimeout: 8000, socketTimeout: 8000 };

/** A code is sent while its asker waits: it is never stored readably, and is useless late. */
export function createMailer({ smtpUrl, mailFrom, publicUrl }, { print, log }) {
	if (!smtpUrl) {
		return { sendCode: async (email, code) => print(`Sign-in code for ${email}: ${code}`) };
	}

	const transport = nodemailer.createTransport({ url: smtpUrl, ...PATIENCE });
	const from = mailFrom ?? `no-reply@${new URL(publicUrl ?? smtpUrl).hostname}`;
	return {
		async sendCode(email, code) {
			const subject = `Your sign-in code is ${code}`;
			const text = `${subject}. It works once, for ${CODE_LIFETIME / MINUTE} minutes.\n\nIf you did not ask for it, you can ignore this message.`;
			await transport.sendMail({ from, to: { address: email }, subject, text }).catch(error => {
				log.fault(error, "sending a sign-in code");
				throw new Refusal("mail_unavailable");
			});
		},
	};
}
