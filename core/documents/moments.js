import { formatMoment, formatOffset } from "../values/time.js";

/** A time as a record states it: by the offset that the record kept, and naming that offset. */
export const momentIn = ({ utcOffset }, time) =>
	`${formatMoment(time, utcOffset)} (${formatOffset(utcOffset)})`;
