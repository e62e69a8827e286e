import { TZDate } from "@date-fns/tz";
import { addDays, isoTime } from "@towing/core/values/time";

function startOfDay(day, timeZone) {
	const [year, month, date] = day.split("-").map(Number);
	return isoTime(new TZDate(year, month - 1, date, timeZone).getTime());
}

/** The days `from` to `to` in a zone, as the times `since` and `before`. Either may be open. */
export const timesOfDays = ({ from, to }, timeZone) => ({
	since: from && startOfDay(from, timeZone),
	// The day after the last of 9999 cannot be written.
	before: to && to < "9999" ? startOfDay(addDays(to, 1), timeZone) : undefined,
});
