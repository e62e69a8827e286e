// Times are ISO strings in UTC, so they sort as text. An offset is in minutes east of UTC.
export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Databases and date libraries disagree about years before this one.
const EARLIEST = Date.parse("1000-01-01T00:00:00Z");

export const isoTime = time => new Date(time).toISOString();
export const laterOf = (a, b) => (a > b ? a : b);
export const earlierOf = (a, b) => (a < b ? a : b);
export const shiftedBy = (time, milliseconds) => isoTime(Date.parse(time) + milliseconds);

/** When an act happened: never in the future, however fast the sender's clock runs. */
export const timeOfAct = (claimed, now) =>
	claimed ? isoTime(Math.max(EARLIEST, Math.min(Date.parse(claimed), Date.parse(now)))) : now;

/** The offset at a time, from the `[{ from, minutes }]` table that the server sends to phones. */
export const offsetFromTable = table => time =>
	(table.findLast(({ from }) => from <= time) ?? table[0]).minutes;

const wallClock = (time, offset) => shiftedBy(time, offset * MINUTE);
export const dayOf = (time, offset) => wallClock(time, offset).slice(0, 10);
export const clockOf = (time, offset) => wallClock(time, offset).slice(11, 16);
export const addDays = (day, count) => shiftedBy(day, count * DAY).slice(0, 10);

const dayFormatter = options => {
	const format = new Intl.DateTimeFormat("en-GB", { timeZone: "UTC", ...options });
	return day => format.format(new Date(day));
};
export const formatDay = dayFormatter({ day: "numeric", month: "long", year: "numeric" });
export const formatWeekday = dayFormatter({ weekday: "long", day: "numeric", month: "long" });

export const formatMoment = (time, offset) =>
	`${formatDay(dayOf(time, offset))}, ${clockOf(time, offset)}`;

export const formatOffset = offset =>
	`UTC${offset < 0 ? "-" : "+"}${clockOf("2000-01-01", Math.abs(offset))}`;
