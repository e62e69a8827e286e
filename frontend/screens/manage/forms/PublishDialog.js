import { changesBetween } from "@towing/core/forms/changes";
import { nameOfField } from "@towing/core/forms/fieldTypes";
import { problemsOfPublishing } from "@towing/core/forms/templateChecks";
import { useMemo, useState } from "react";
import { Dialog } from "../../../components/Dialog";
import { Problem } from "../../../components/Input";
import { Stack } from "../../../components/Layout";
import { IconLine, Row, RowGroup, Section } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { ShortList } from "../ShortList";
import { MissingDetails } from "./MissingDetails";
import { TrucksWithoutForm } from "./TrucksWithoutForm";

const FIRST_SHOWN = 8;

const CHANGE_LOOKS = {
	added: { icon: "add-circle", tone: "good" },
	removed: { icon: "remove-circle", tone: "bad" },
	changed: { icon: "create", tone: "brand" },
	moved: { icon: "swap-vertical", tone: "brand" },
};

function ProblemsDialog({ problems, onShowField, onClose }) {
	function show({ key }) {
		onClose();
		onShowField(key);
	}
	const row = ({ field, text }, index) => (
		<Row
			key={index}
			icon="warning"
			tone="bad"
			title={field ? nameOfField(field) : text}
			detail={field && text}
			onPress={field && (() => show(field))}
		/>
	);
	return (
		<Dialog
			title="Not ready to publish"
			message={`Fix ${problems.length > 1 ? `these ${problems.length} things` : "this"} first, so that a driver can fill the form.`}
			onClose={onClose}
		>
			<ShortList items={problems} first={FIRST_SHOWN}>
				{shown => <RowGroup>{shown.map(row)}</RowGroup>}
			</ShortList>
		</Dialog>
	);
}

function ChangesDialog({ templateId, definition, published, onPublish, onClose }) {
	// Publishing moves `published` on while this is still open.
	const [before] = useState(published);
	const [failure, setFailure] = useState();
	const changes = useMemo(() => changesBetween(before, definition), [before, definition]);

	async function publish() {
		try {
			await onPublish();
			onClose();
		} catch (error) {
			setFailure(error.message);
		}
	}

	if (changes.length === 0) {
		const message = `This is the same as version ${before.version}.`;
		return <Dialog title="Nothing to publish" message={message} onClose={onClose} />;
	}
	const line = ({ type, text }, index) => (
		<IconLine key={index} {...CHANGE_LOOKS[type]}>
			{text}
		</IconLine>
	);
	return (
		<Dialog
			title={`Publish “${definition.title.trim()}”`}
			confirm={{ label: `Publish version ${(before?.version ?? 0) + 1}`, onPress: publish }}
			onClose={onClose}
		>
			<MissingDetails form={definition} />
			{definition.kind === "inspection" && (
				<TrucksWithoutForm publishing={{ ...definition, templateId }} />
			)}
			<Section label={before ? `Changed since version ${before.version}` : "The first version"}>
				<Stack gap="s">
					<ShortList items={changes} first={FIRST_SHOWN}>
						{shown => shown.map(line)}
					</ShortList>
				</Stack>
			</Section>
			<Text tone="quiet">
				{before
					? "Forms that drivers have already begun finish on their own version. Signed forms never change."
					: "Drivers get it as soon as their phones have a signal."}
			</Text>
			<Problem>{failure}</Problem>
		</Dialog>
	);
}

/** What publishing would change, or what stands in its way. It closes once `onPublish` resolves. */
export function PublishDialog({ onShowField, ...props }) {
	const { definition, published, onClose } = props;
	const problems = useMemo(
		() => problemsOfPublishing(definition, published),
		[definition, published],
	);
	return problems.length > 0 ? (
		<ProblemsDialog {...{ problems, onShowField, onClose }} />
	) : (
		<ChangesDialog {...props} />
	);
}
