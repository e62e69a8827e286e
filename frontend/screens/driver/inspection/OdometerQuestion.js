import { formatDistance } from "@towing/core/inspections/odometer";
import { formatMoment } from "@towing/core/values/time";
import { useDispatch, useSelector } from "react-redux";
import { Tick } from "../../../components/Choices";
import { FieldCard } from "../../../components/fields/FieldCard";
import { Input } from "../../../components/Input";
import { truckAnswersChanged } from "../../../store/drafts";
import { selectOffsetAt } from "../../../store/selectors";

const UNIT_NAMES = { km: "Kilometres", mi: "Miles" };

export function OdometerQuestion({ draft, field, problem }) {
	const dispatch = useDispatch();
	const offsetAt = useSelector(selectOffsetAt);
	const { label, unit, odometer } = field;
	const { value, doubt, confirmed } = odometer;
	const last = draft.facts.lastOdometer;
	const help =
		last &&
		`Last reading ${formatDistance(last.reading, unit)}, ${formatMoment(last.at, offsetAt(last.at))}`;
	const change = changes => void dispatch(truckAnswersChanged({ id: draft.id, ...changes }));
	// A reading that is half typed is always too low, so it is doubted only on going on.
	const asks = confirmed || Boolean(doubt && problem);
	return (
		<FieldCard field={{ ...field, help }} problem={problem}>
			<Input
				bare
				inputMode="numeric"
				help={UNIT_NAMES[unit]}
				value={draft.odometer}
				onChange={typed => change({ odometer: typed })}
				{...{ label, problem }}
			/>
			{asks && (
				<Tick
					kind="strong"
					label={`The odometer shows ${formatDistance(value, unit)}`}
					value={confirmed}
					onChange={ticked => change({ confirmedOdometer: ticked ? value : null })}
				/>
			)}
		</FieldCard>
	);
}
