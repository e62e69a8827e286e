import { TEMPLATE_KIND_LABELS } from "@towing/core/forms/templateChecks";
import { allOf, ascendingBy } from "@towing/core/records/collections";
import { STARTERS } from "@towing/core/starters/starters";
import { useState } from "react";
import { Dialog } from "../../../components/Dialog";
import { Stack } from "../../../components/Layout";
import { Pill } from "../../../components/Pill";
import { Row, RowGroup } from "../../../components/Row";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useTopLevelHeader } from "../../../navigation/useTopLevelHeader";
import { useRecords, useSave } from "../../../store/hooks";

const ICONS = {
	inspection: "shield-checkmark-outline",
	consent: "create-outline",
	custom: "document-text-outline",
};

const withBlanksNamed = text =>
	text.replace(/\{\{(.*?)\}\}/g, (_, name) => `[${name.trim().replace(".", " ")}]`);

function Outline({ fields }) {
	return (
		<Stack gap="xs">
			{fields.map(({ key, type, label, text, critical }) => (
				<Text key={key} kind={type === "section" ? "heading" : "body"}>
					{type === "wording"
						? withBlanksNamed(text ?? label)
						: `${label}${critical ? " (critical)" : ""}`}
				</Text>
			))}
		</Stack>
	);
}

export function FormsScreen() {
	const templates = allOf(useRecords().templates).sort(ascendingBy("title"));
	const save = useSave();
	const [shown, setShown] = useState();
	const close = () => setShown(undefined);
	const starters = STARTERS.filter(
		starter => !templates.some(({ title }) => title === starter.title),
	);

	async function publish() {
		const templateId = shown.id ?? (await save("createTemplate", shown)).id;
		await save("publishTemplate", { templateId });
		close();
	}

	const row = (form, aside) => (
		<Row
			key={form.id ?? form.title}
			icon={ICONS[form.kind]}
			title={form.title}
			detail={TEMPLATE_KIND_LABELS[form.kind]}
			aside={aside}
			onPress={() => setShown(form)}
		/>
	);
	return (
		<Screen title="Forms" {...useTopLevelHeader()}>
			<RowGroup label="Your forms">
				{templates.map(form =>
					row(
						form,
						form.published ? (
							<Pill label={`Version ${form.version}`} icon="checkmark-circle" tone="good" />
						) : (
							<Pill label="Draft" icon="create-outline" tone="waiting" />
						),
					),
				)}
			</RowGroup>
			<RowGroup label="Starters to copy in">{starters.map(starter => row(starter))}</RowGroup>
			<Text kind="caption">
				Starters are not legal advice. Check them against the law where you work.
			</Text>
			{shown && (
				<Dialog
					title={shown.title}
					confirm={
						!shown.published && {
							label: shown.id ? "Publish" : "Copy in and publish",
							onPress: publish,
						}
					}
					onClose={close}
				>
					<Outline fields={shown.fields} />
				</Dialog>
			)}
		</Screen>
	);
}
