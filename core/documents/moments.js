import { formatMoment, formatOffset } from "../values/time.js";

/** A time as a record states it: by the offset that the record kept, and naming that offset. */
export const momentIn = ({ utcOffset }, time) =>
	`${formatMoment(time, utcOffset)} (${formatOffset(utcOffset)})`;

/** The same, as a value and the detail to set below it. */
export const momentAndZone = ({ utcOffset }, time) => [
	formatMoment(time, utcOffset),
	formatOffset(utcOffset),
];
