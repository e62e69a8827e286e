/** "0 to 120 psi", "At least 2 photos", or the unit alone where there is no limit to tell. */
export function describeRange({ min, max, unit }) {
	const limits =
		(min !== undefined && max !== undefined && (min === max ? `${min}` : `${min} to ${max}`)) ||
		(max !== undefined && `Up to ${max}`) ||
		(Boolean(min) && `At least ${min}`);
	return [limits, unit].filter(Boolean).join(" ");
}
