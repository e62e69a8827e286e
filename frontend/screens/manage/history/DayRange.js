import { rangeProblems } from "@towing/core/inspections/historyQuery";
import { Inline, Spread } from "../../../components/Layout";
import { WhenInput } from "../../../components/WhenInput";

const ENDS = { from: "First day", to: "Last day" };

// A phone's picker opens in place as wheels, which need the full width.
const LEAST_WIDTH = process.env.EXPO_OS === "web" ? 150 : 260;

export const isUsable = range => Object.keys(rangeProblems(range)).length === 0;

/** `range` is `{ from, to }`, with "" for an open end. */
export function DayRange({ range, onChange }) {
	const problems = rangeProblems(range);
	return (
		<Inline wrap top>
			{Object.entries(ENDS).map(([end, label]) => (
				<Spread key={end} least={LEAST_WIDTH}>
					<WhenInput
						mode="date"
						label={label}
						value={range[end]}
						problem={problems[end]}
						onChange={day => onChange({ ...range, [end]: day })}
					/>
				</Spread>
			))}
		</Inline>
	);
}
