import { formatMoment } from "@towing/core/values/time";
import { useMemo, useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Dialog } from "../../components/Dialog";
import { EmptyState, Skeleton } from "../../components/EmptyState";
import { Inline, Stack } from "../../components/Layout";
import { Notice } from "../../components/Notice";
import { Pill } from "../../components/Pill";
import { IconLine } from "../../components/Row";
import { Text } from "../../components/Text";
import { readFromServer } from "../../store/documents";
import { useLoaded, useRecords } from "../../store/hooks";
import { selectOffsetAt } from "../../store/selectors";
import { ShortList } from "./ShortList";

const AT_A_TIME = 10;

function Changes({ texts }) {
	return (
		<Stack gap="xs">
			<ShortList items={texts} first={4}>
				{shown =>
					shown.map((text, index) => (
						<IconLine key={index} icon="return-down-forward">
							{text}
						</IconLine>
					))
				}
			</ShortList>
		</Stack>
	);
}

function VersionCard({ version, previous, newest, changesOf, onRestore }) {
	const offsetAt = useSelector(selectOffsetAt);
	const { publishedAt, publishedBy, version: number } = version;
	const who = useRecords().members[publishedBy]?.displayName;
	const when = formatMoment(publishedAt, offsetAt(publishedAt));
	return (
		<Card role="group" aria-label={`Version ${number}`}>
			<Stack gap="xs">
				<Inline wrap gap="s">
					<Text kind="heading">Version {number}</Text>
					{newest && <Pill label="Newest" icon="checkmark-circle" tone="good" />}
				</Inline>
				<Text kind="caption">{who ? `${who} · ${when}` : when}</Text>
			</Stack>
			{(previous || number === 1) && <Changes texts={changesOf(version, previous)} />}
			<Button label="Restore as draft" icon="arrow-undo-outline" onPress={onRestore} />
		</Card>
	);
}

/** Newest first. The device's own may be ahead of the server's, or be all that there is. */
function useVersions(path, onDevice) {
	const dispatch = useDispatch();
	const published = Boolean(onDevice);
	const first = useLoaded(useMemo(() => published && readFromServer(path), [path, published]));
	const [later, setLater] = useState([]);
	const pages = first.value ? [first.value, ...later] : [];
	const loaded = pages.flatMap(page => page.items);
	const ahead = published && onDevice.version > (loaded[0]?.version ?? 0);
	const cursor = pages.at(-1)?.next;
	return {
		...first,
		versions: ahead ? [onDevice, ...loaded] : loaded,
		loadOlder:
			cursor &&
			(async () => setLater([...later, await dispatch(readFromServer(path, { cursor }))])),
	};
}

/**
 * A dialog of everything that was published at `path`. `onDevice` is the version that this device
 * has, if there is one, and `changesOf(version, previous)` gives sentences.
 */
export function VersionHistory({ path, onDevice, changesOf, onRestore, onClose }) {
	const { versions, value, error, retry, loadOlder } = useVersions(path, onDevice);
	const [most, setMost] = useState(AT_A_TIME);
	const hasOlder = onDevice?.version > 1;

	async function showOlder() {
		// The last one shown is compared with the one after it.
		if (loadOlder && versions.length <= most + AT_A_TIME) await loadOlder();
		setMost(most + AT_A_TIME);
	}

	async function restore(version) {
		await onRestore(version);
		onClose();
	}

	return (
		<Dialog
			title="History"
			message={onDevice && "Restoring replaces your draft. Drivers see it only once you publish."}
			onClose={onClose}
		>
			{!onDevice && (
				<EmptyState icon="time-outline" title="Not published yet">
					Each version that you publish is kept here, and can be restored.
				</EmptyState>
			)}
			{versions.slice(0, most).map((version, index) => (
				<VersionCard
					key={version.version}
					version={version}
					previous={versions.find(each => each.version === version.version - 1)}
					newest={index === 0}
					changesOf={changesOf}
					onRestore={() => restore(version)}
				/>
			))}
			{hasOlder && !value && !error && <Skeleton />}
			{hasOlder && error && (
				<Notice
					title={
						error.status ? "Older versions could not be loaded" : "Older versions need a signal"
					}
					action={{ label: "Try again", onPress: retry }}
				>
					{error.status ? error.message : "This device keeps only the newest."}
				</Notice>
			)}
			{versions.length > most && <Button label="Older versions" onPress={showOlder} />}
		</Dialog>
	);
}
