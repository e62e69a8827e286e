import path from "node:path";
import { z } from "zod";

export class StartupError extends Error {}

const url = (protocol, example) =>
	z.url({ protocol, error: `must look like ${example}` }).optional();

const PORT_RULE = "must be a number from 0 to 65535";

const schema = z.object({
	PORT: z.coerce
		.number(PORT_RULE)
		.int(PORT_RULE)
		.min(0, PORT_RULE)
		.max(65535, PORT_RULE)
		.default(3000),
	DATA_DIR: z.string().default("data"),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "must look like postgres://user:password@host/database")
		.optional(),
	PUBLIC_URL: url(/^https?$/, "https://tow.example.com"),
	SMTP_URL: url(/^smtps?$/, "smtps://user:password@mail.example.com"),
	MAIL_FROM: z.string().optional(),
	OPEN_TO_LAN: z.stringbool("must be true or false").default(false),
});

export function readSettings(environment) {
	const given = Object.entries(environment).filter(([, value]) => value?.trim());
	const parsed = schema.safeParse(Object.fromEntries(given));
	if (!parsed.success) {
		const problems = parsed.error.issues.map(issue => `${issue.path[0]} ${issue.message}.`);
		throw new StartupError(problems.join("\n"));
	}
	const { data } = parsed;
	return {
		port: data.PORT,
		host: data.OPEN_TO_LAN ? "0.0.0.0" : "127.0.0.1",
		dataDir: path.resolve(data.DATA_DIR),
		databaseUrl: data.DATABASE_URL,
		publicUrl: data.PUBLIC_URL?.replace(/\/+$/, ""),
		smtpUrl: data.SMTP_URL,
		mailFrom: data.MAIL_FROM,
		demo: false,
	};
}

/** The demo lets anyone in, so it shares nothing with the real server but the port. */
export const demoSettings = ({ port, dataDir }) => ({
	...readSettings({}),
	port,
	dataDir: path.join(dataDir, "demo"),
	demo: true,
});

export const publicUrlOf = ({ publicUrl, port }) => publicUrl ?? `http://127.0.0.1:${port}`;
