import { DAY, HOUR, MINUTE } from "./time.js";
import { countOf } from "./words.js";

const SECOND = 1000;

const UNITS = Object.entries({ day: DAY, hour: HOUR, minute: MINUTE, second: SECOND });

/** In its largest unit and, with `finely`, the next, such as "6 minutes 20 seconds". */
export function formatSpan(milliseconds, { finely } = {}) {
	const largest = UNITS.findIndex(([, size]) => milliseconds >= size);
	const [[unit, size], [nextUnit, nextSize] = []] = UNITS.slice(largest);
	const rest = finely && Math.floor((milliseconds % size) / nextSize);
	const whole = countOf(Math.floor(milliseconds / size), unit);
	return rest ? `${whole} ${countOf(rest, nextUnit)}` : whole;
}

export const formatSeconds = seconds => formatSpan(seconds * SECOND, { finely: true });
