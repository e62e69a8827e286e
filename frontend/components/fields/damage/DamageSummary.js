import { damageReport } from "@towing/core/forms/damage/marks";
import { Stack } from "../../Layout";
import { Text } from "../../Text";
import { Diagram } from "./Diagram";
import { MarkList } from "./MarkList";

/** A damage answer, to read and not to change. */
export function DamageSummary({ marks, facts }) {
	const report = damageReport(marks, facts);
	return (
		<Stack>
			{marks.length === 0 && <Text kind="strong">{report.none}</Text>}
			{report.views.map(view => (
				<Diagram key={view} view={view} report={report} />
			))}
			<MarkList title={report.addedTitle} marks={report.added} />
			<MarkList title={report.earlierTitle} marks={report.earlier} />
		</Stack>
	);
}
