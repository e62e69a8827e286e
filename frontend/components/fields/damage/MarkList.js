import { Icon } from "../../Icon";
import { Inline, Stack } from "../../Layout";
import { TARGET } from "../../scales";
import { Text } from "../../Text";
import { Touchable } from "../../Touchable";
import { Photos } from "../Photos";
import { Pin } from "./Diagram";

function MarkLine({ mark, onPress }) {
	const line = (
		<Inline gap="s">
			<Pin mark={mark} />
			<Stack grow gap="none">
				<Text kind={mark.earlier ? "body" : "strong"} tone={mark.earlier ? "quiet" : "text"}>
					{mark.words}
				</Text>
				{Boolean(mark.note) && <Text kind="caption">{mark.note}</Text>}
			</Stack>
			{onPress && <Icon name="create-outline" />}
		</Inline>
	);
	if (!onPress) return line;
	return (
		<Touchable
			aria-label={`Mark ${mark.tag}: ${mark.words}`}
			style={{ minHeight: TARGET.least, justifyContent: "center" }}
			onPress={onPress}
		>
			{line}
		</Touchable>
	);
}

/** A report's marks in words, under a title. `onOpen` is given the index of one to change. */
export function MarkList({ title, marks, onOpen }) {
	if (marks.length === 0) return null;
	return (
		<Stack gap="s">
			<Text kind="label">{title}</Text>
			<Stack gap="s" role="list" aria-label={title}>
				{marks.map((mark, at) => (
					<Stack key={mark.tag} gap="s" role="listitem">
						<MarkLine mark={mark} onPress={onOpen && (() => onOpen(at))} />
						<Photos urls={mark.photos} />
					</Stack>
				))}
			</Stack>
		</Stack>
	);
}
