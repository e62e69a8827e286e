import { tzOffset, tzScan } from "@date-fns/tz";
import { DAY, dayOf, isoTime } from "@towing/core/values/time";

export const offsetIn = timeZone => time => Math.round(tzOffset(timeZone, new Date(time)));

export const todayIn = (timeZone, now) => dayOf(now, offsetIn(timeZone)(now));

const tables = new Map();

/** The zone's offsets for a year each way, since phones cannot be trusted to know every zone. */
export function offsetTable(timeZone, now) {
	const today = now.slice(0, 10);
	if (tables.get(timeZone)?.today !== today) {
		const [start, end] = [-366, 366].map(days => new Date(Date.parse(today) + days * DAY));
		const changes = tzScan(timeZone, { start, end });
		const table = [{ date: start, offset: tzOffset(timeZone, start) }, ...changes].map(
			({ date, offset }) => ({ from: isoTime(date), minutes: offset }),
		);
		tables.set(timeZone, { today, table });
	}
	return tables.get(timeZone).table;
}
