const NOT_A_NUMBER = { problem: "Enter a number, using digits only." };

const CURRENCY_SIGN = /^[$€£¥]\s*|\s*[$€£¥]$/;
const PLAIN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// One separator between groups of three, then perhaps a different one before the decimals.
const GROUPED = /^(-?[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function readAsGrouped(text) {
	const [, whole, , decimals = "0"] = text.match(GROUPED) ?? [];
	return whole && Number(`${whole.replace(/[^\d-]/g, "")}.${decimals}`);
}

/**
 * Reads a number as people type it: `{ value }`, `{ problem }`, or `{}` for nothing.
 * "1,234" has two readings, so it is accepted only where `whole` or `max` rules one out.
 * "1.234" is a decimal, except in `money`, where three decimals are as likely to be thousands.
 */
export function readTypedNumber(
	typed,
	{ whole = false, money = false, percent = false, max = Infinity } = {},
) {
	const given = String(typed ?? "").trim();
	if (given === "") return {};
	const text = given.replace(money ? CURRENCY_SIGN : "", "").replace(percent ? /\s*%$/ : "", "");
	const grouped = readAsGrouped(text);
	// "-0" is plain 0, or a price would print as -$0.00.
	const plain = PLAIN.test(text) ? Number(text.replace(",", ".")) || 0 : undefined;

	if (whole) {
		const value = grouped ?? plain;
		if (value === undefined) return NOT_A_NUMBER;
		return Number.isInteger(value) ? { value } : { problem: "Enter a whole number." };
	}
	if (plain === undefined) return grouped === undefined ? NOT_A_NUMBER : { value: grouped };
	const ambiguous = grouped !== undefined && grouped <= max && (money || text.includes(","));
	if (!ambiguous) return { value: plain };
	// A price with three decimals would be ambiguous again, so it is offered with two or four.
	const decimal = money ? plain.toFixed(text.endsWith("0") ? 2 : 4) : plain;
	return { problem: `“${text}” can be read two ways. Write ${grouped} or ${decimal}.` };
}
