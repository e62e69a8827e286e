import { useFocusEffect } from "@react-navigation/native";
import { changesBetween } from "@towing/core/forms/changes";
import { TEMPLATE_KIND_LABELS, problemsOfFields } from "@towing/core/forms/templateChecks";
import { isArchived, publishedVersionOf } from "@towing/core/forms/versions";
import { describeTruckTypes } from "@towing/core/inspections/checklist";
import { lookUp } from "@towing/core/records/collections";
import { countOf } from "@towing/core/values/words";
import { memo, useCallback, useDeferredValue, useMemo, useState } from "react";
import { useWindowDimensions } from "react-native";
import { Button, IconButton } from "../../../components/Button";
import { PhoneFrame } from "../../../components/DriverView";
import { EmptyState } from "../../../components/EmptyState";
import { Inline, Stack } from "../../../components/Layout";
import { Chip } from "../../../components/Menu";
import { Notice } from "../../../components/Notice";
import { Pill } from "../../../components/Pill";
import { SyncNotices, SyncPill } from "../../../components/records/SyncStatus";
import { SPACE } from "../../../components/scales";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import { useSettled } from "../../../components/useSettling";
import { useIsDesk } from "../../../context/Look";
import { watchUndoKeys } from "../../../services/undoKeys";
import { useRecords } from "../../../store/hooks";
import { GoneScreen } from "../../common/WaitingScreens";
import { BUILDER_DIALOGS } from "./BuilderDialogs";
import { EditNotices } from "./EditNotices";
import { addField } from "./fieldCommands";
import { FieldList } from "./FieldList";
import { LivePreview } from "./LivePreview";
import { useBuilder } from "./useBuilder";

// The side bar, a list that is wide enough to work in, and a phone.
const ROOM_FOR_PREVIEW = 1150;
// The checks and the preview must not come between a tap and its answer.
const AFTER_PAINT = 150;

function standingOf(published, changes) {
	if (published && changes === 0)
		return {
			label: `Version ${published.version} is live`,
			icon: "checkmark-circle",
			tone: "good",
		};
	const since = published
		? `${countOf(changes, "change")} since v${published.version}`
		: "not published";
	return { label: `Draft · ${since}`, icon: "create-outline", tone: "waiting" };
}

const Tools = memo(function Tools({
	canUndo,
	canRedo,
	offersTry,
	desk,
	publishLabel,
	session,
	show,
}) {
	return (
		<Inline wrap gap="s">
			<IconButton label="Undo" icon="arrow-undo" disabled={!canUndo} onPress={session.undo} />
			<IconButton label="Redo" icon="arrow-redo" disabled={!canRedo} onPress={session.redo} />
			<IconButton label="More" icon="ellipsis-horizontal" onPress={() => show("more")} />
			{offersTry && <Button grow={!desk} label="Try it" onPress={() => show("tryIt")} />}
			{desk && <Button label="History" onPress={() => show("history")} />}
			{desk && <Button kind="solid" label={publishLabel} onPress={() => show("publish")} />}
		</Inline>
	);
});

const AddButtons = memo(function AddButtons({ empty, session, show }) {
	return (
		<Stack>
			{empty && (
				<EmptyState icon="document-text-outline" title="Nothing on this form yet">
					Add fields one by one, or paste a checklist that you already have.
				</EmptyState>
			)}
			<Inline wrap gap="s">
				<Button label="Add field" icon="add" onPress={() => show("add")} />
				<Button label="Add section" icon="add" onPress={() => addField(session, "section")} />
				<Button label="Paste a checklist" icon="clipboard-outline" onPress={() => show("paste")} />
			</Inline>
		</Stack>
	);
});

const Standing = memo(function Standing({ published, definition, archived, show }) {
	const { kind, truckTypes } = definition;
	const changes = useMemo(
		() => published && changesBetween(published, definition).length,
		[published, definition],
	);
	return (
		<>
			<SyncNotices />
			{archived && (
				<Notice title="This form is archived">
					Drivers do not see it. Bring it back under More.
				</Notice>
			)}
			<Inline wrap gap="s">
				<Pill {...standingOf(published, changes)} />
				<SyncPill />
				{(kind === "inspection" || truckTypes.length > 0) && (
					<Chip
						label={`For ${describeTruckTypes(truckTypes)}`}
						icon="bus-outline"
						endIcon="chevron-down"
						onPress={() => show("trucks")}
					/>
				)}
			</Inline>
		</>
	);
});

function Builder({ template, published, archived, onBack }) {
	const { session, definition } = useBuilder(template);
	const [dialog, show] = useState();
	const desk = useIsDesk();
	const previews = useWindowDimensions().width >= ROOM_FOR_PREVIEW;
	// The list is drawn first, and the preview straight after.
	const listIsDrawn = useDeferredValue(true, false);
	const settled = useSettled(definition, AFTER_PAINT);
	const settledKey = useSettled(session.openKey, AFTER_PAINT);
	const problems = useMemo(
		() => problemsOfFields(settled.fields, settled.kind, settled.truckTypes),
		[settled],
	);
	useFocusEffect(useCallback(() => watchUndoKeys(session), [session]));

	const publishLabel = `Publish v${template.version + 1}`;
	const tools = (
		<Tools
			canUndo={session.canUndo()}
			canRedo={session.canRedo()}
			offersTry={!previews}
			{...{ desk, publishLabel, session, show }}
		/>
	);
	const OpenDialog = BUILDER_DIALOGS[dialog];
	return (
		<Screen
			scrollsItself
			wide={desk}
			eyebrow={`Forms · ${TEMPLATE_KIND_LABELS[definition.kind]}`}
			title={definition.title}
			onBack={onBack}
			aside={desk && tools}
			tools={!desk && tools}
			action={!desk && { label: publishLabel, onPress: () => show("publish") }}
		>
			<Inline gap="xl" style={{ flex: 1, alignItems: "stretch" }}>
				<Stack grow gap="none">
					<EditNotices formId={template.id} onLeave={onBack} />
					<FieldList
						{...{ definition, settled, problems, session }}
						header={<Standing {...{ published, archived, show }} definition={settled} />}
						footer={<AddButtons empty={definition.fields.length === 0} {...{ session, show }} />}
					/>
				</Stack>
				{previews && (
					<Stack gap="s" style={{ paddingVertical: SPACE.l }}>
						<Text kind="label">What the driver sees · try it</Text>
						<PhoneFrame>
							{listIsDrawn && <LivePreview definition={settled} openKey={settledKey} />}
						</PhoneFrame>
					</Stack>
				)}
			</Inline>
			{OpenDialog && (
				<OpenDialog
					{...{ template, definition, published, archived, session, show }}
					onClose={() => show()}
				/>
			)}
		</Screen>
	);
}

export function BuilderScreen({ navigation, route }) {
	const records = useRecords();
	const template = lookUp(records.templates, route.params.templateId);
	const onBack = () => navigation.popTo("Forms");
	if (!template) return <GoneScreen title="Form" onBack={onBack} />;
	return (
		<Builder
			key={template.id}
			{...{ template, onBack }}
			published={publishedVersionOf(records, template)}
			archived={isArchived(records, template.id)}
		/>
	);
}
