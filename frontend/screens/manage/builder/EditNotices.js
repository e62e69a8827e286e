import { useState } from "react";
import { shallowEqual, useDispatch, useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { IconLine } from "../../../components/Row";
import { selectClashingChanges, selectEdit, takeInTheirs } from "../../../store/formEdits";
import { NOT_SAVED } from "../../../store/saveWrite";
import { selectRecords } from "../../../store/selectors";

function ClashingChanges({ formId }) {
	const changes = useSelector(state => selectClashingChanges(state, formId), shallowEqual);
	return changes.map((change, index) => (
		<IconLine key={index} icon="git-compare-outline">
			{change}
		</IconLine>
	));
}

/** What stands between this manager's copy and the server's: another's edits, or a refusal. */
export function EditNotices({ formId, onLeave }) {
	const { news, clashes, problem } = useSelector(state => selectEdit(state, formId)) ?? {};
	const dispatch = useDispatch();
	const [seen, setSeen] = useState();
	const name = useSelector(state => selectRecords(state).members[news?.by]?.displayName);
	const unstored = useSelector(state => state.link.drafts === "failed");
	const keep = side => () => void dispatch(takeInTheirs(formId, side));
	return (
		<>
			{unstored && <Notice tone="bad" title={NOT_SAVED} />}
			{Boolean(problem) && (
				<Notice tone="bad" title="Saved on this device only">
					{problem.message}
				</Notice>
			)}
			{news && !clashes && news.stamp !== seen && (
				<Notice
					tone="brand"
					title={`${name} changed this form too`}
					action={{ label: "OK", onPress: () => setSeen(news.stamp) }}
				>
					You are looking at both of your changes together.
				</Notice>
			)}
			{clashes && (
				<Dialog
					title={`${name} changed the same things`}
					message="All your other changes, and theirs, are kept either way. Keeping yours does this to theirs:"
					closeLabel="Decide later"
					onClose={onLeave}
				>
					<ClashingChanges formId={formId} />
					<Button kind="solid" label="Keep mine" onPress={keep("mine")} />
					<Button kind="solid" label="Keep theirs" onPress={keep("theirs")} />
				</Dialog>
			)}
		</>
	);
}
