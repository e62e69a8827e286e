import Big from "big.js";

const formats = new Map();

/** Two decimals, or more where a unit price has them. */
export function formatMoney(amount, currency) {
	if (!formats.has(currency)) {
		const digits = { minimumFractionDigits: 2, maximumFractionDigits: 8 };
		formats.set(
			currency,
			new Intl.NumberFormat("en-US", { style: "currency", currency, ...digits }),
		);
	}
	return formats.get(currency).format(amount);
}

/** A price as it starts out in an input. Three decimals get a fourth, or they read as thousands. */
export function priceAsTyped(amount) {
	const decimals = Big(amount).toFixed().split(".")[1]?.length ?? 0;
	return Big(amount).toFixed(decimals === 3 ? 4 : Math.max(2, decimals));
}
