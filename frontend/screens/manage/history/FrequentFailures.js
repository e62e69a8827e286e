import { dayOf, formatDay } from "@towing/core/values/time";
import { countOf } from "@towing/core/values/words";
import { useSelector } from "react-redux";
import { Row, RowGroup } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { useHistoryList } from "../../../store/history";
import { selectOffsetAt } from "../../../store/selectors";

/** It shows nothing until it has something. The history beside it says when loading has failed. */
export function FrequentFailures({ truckId }) {
	const offsetAt = useSelector(selectOffsetAt);
	const { items } = useHistoryList(`/trucks/${truckId}/failures`, {}, truckId);
	return (
		<RowGroup label="Most frequent failures · past year">
			{items?.map(({ label, count, majorCount, lastAt }) => (
				<Row
					key={label}
					title={label}
					detail={[
						`Last on ${formatDay(dayOf(lastAt, offsetAt(lastAt)))}`,
						majorCount > 0 && `${majorCount} major`,
					]
						.filter(Boolean)
						.join(" · ")}
					aside={<Text kind="strong">{count === 1 ? "Once" : countOf(count, "time")}</Text>}
				/>
			))}
		</RowGroup>
	);
}
