import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { Button } from "../../../components/Button";
import { Dialog } from "../../../components/Dialog";
import { Notice } from "../../../components/Notice";
import { IconLine } from "../../../components/Row";
import { takeInTheirs } from "../../../store/formEdits";
import { NOT_SAVED } from "../../../store/saveWrite";
import { selectRecords } from "../../../store/selectors";

/** What stands between this manager's copy and the server's: another's edits, or a refusal. */
export function EditNotices({ formId, news, clashes, problem, onLeave }) {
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
					{problem}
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
					message="Choose whose changes to keep for these. All your other changes, and theirs, are kept either way."
					closeLabel="Decide later"
					onClose={onLeave}
				>
					{clashes.map(what => (
						<IconLine key={what} icon="git-compare-outline">
							{what}
						</IconLine>
					))}
					<Button kind="solid" label="Keep mine" onPress={keep("mine")} />
					<Button kind="solid" label="Keep theirs" onPress={keep("theirs")} />
				</Dialog>
			)}
		</>
	);
}
