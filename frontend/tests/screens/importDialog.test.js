import { screen } from "@testing-library/react-native";
import { importText } from "@towing/core/forms/import/importChecklist";
import { exportForm } from "../../store/formFiles";
import { phone } from "../fakes/phone";
import { server } from "../fakes/server";
import { open } from "../support/account";
import { choose, launchAs, signal, tap, type } from "../support/app";
import { sampleCompany, sentTo } from "../support/office";

const FORM = {
	kind: "custom",
	title: "Winch / boom log",
	fields: [{ key: "hours", label: "Hours run", type: "number" }],
	authorities: [],
	truckTypes: [],
};

/** The in-memory API reads no files, so its reply to an upload is filled in here. */
function readUploadsAsText() {
	const { call } = server.api;
	server.api.call = async request => {
		const reply = await call(request);
		if (request.path !== "/templates/import") return reply;
		return { ...reply, status: 200, body: importText(request.file.bytes.toString()) };
	};
}

let company;
beforeEach(async () => {
	company = await sampleCompany();
	readUploadsAsText();
});

async function openDialog() {
	await launchAs(company.manager);
	await tap(/^Forms/);
	await tap("New form");
	await tap(/From a checklist/);
}

test("with no signal a file cannot be read, but a pasted list becomes a form", async () => {
	await openDialog();
	await signal(false);
	phone.nextDocument = { content: "Pins" };
	await tap("Choose a file");
	expect(screen.getByText(/Try again with a signal, or paste the list/)).toBeOnTheScreen();

	await tap("Preview");
	expect(screen.getByText(/There are no items to import/)).toBeOnTheScreen();
	const items = Array.from({ length: 60 }, (_, index) => `- Pin ${index + 1}`);
	await type("Or paste a list", ["Boom:", ...items, "- Pin 60"].join("\n"));
	await tap("Preview");
	expect(screen.getByText("1 section · 60 items")).toBeOnTheScreen();
	expect(screen.getByText(/Row 62 repeats the one above/)).toBeOnTheScreen();
	expect(screen.queryByText("Pin 60")).toBeNull();
	await tap(/Show more/);
	expect(screen.getByText("Pin 60")).toBeOnTheScreen();

	await tap("Make it a form");
	await type("Title", "Boom check");
	await choose("Inspection");
	await tap("Create form");
	await signal(true);
	expect(sentTo("POST /templates").at(-1).body.fields).toHaveLength(61);
});

test("a picked file is previewed, and saved only when the manager says so", async () => {
	await openDialog();
	await tap("Choose a file");
	expect(sentTo("POST /templates/import")).toHaveLength(0);

	phone.nextDocument = { content: JSON.stringify(FORM) };
	await tap("Choose a file");
	expect(screen.getByText("Hours run")).toBeOnTheScreen();
	expect(sentTo("POST /templates")).toHaveLength(0);
	await tap("Make it a form");
	expect(sentTo("POST /templates")[0].body).toMatchObject(FORM);
});

test("an exported form is shared as a file under its title", async () => {
	await (await open(company.manager)).dispatch(exportForm(FORM));
	const [{ uri, mimeType, content }] = phone.shared;
	expect([uri.split("/").at(-1), mimeType]).toEqual(["Winch-boom-log.json", "application/json"]);
	expect(JSON.parse(content)).toEqual(FORM);
});
