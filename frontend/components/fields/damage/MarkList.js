import { Inline, Stack } from "../../Layout";
import { Text } from "../../Text";
import { Pin } from "./Diagram";

export function MarkLine({ mark, children }) {
	return (
		<Inline gap="s">
			<Pin mark={mark} />
			<Stack grow gap="none">
				<Text kind={mark.earlier ? "body" : "strong"} tone={mark.earlier ? "quiet" : "text"}>
					{mark.words}
				</Text>
				{Boolean(mark.note) && <Text kind="caption">{mark.note}</Text>}
			</Stack>
			{children}
		</Inline>
	);
}

/** Marks under a title. `children` draws one, where a line of words is not enough. */
export function MarkList({ title, marks, children = mark => <MarkLine mark={mark} /> }) {
	if (marks.length === 0) return null;
	return (
		<Stack gap="s">
			<Text kind="label">{title}</Text>
			<Stack gap="s" role="list" aria-label={title}>
				{marks.map((mark, at) => (
					<Stack key={mark.tag} gap="s" role="listitem">
						{children(mark, at)}
					</Stack>
				))}
			</Stack>
		</Stack>
	);
}
