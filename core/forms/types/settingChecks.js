export const invertedRange = ({ min, max }) => min > max && "Its minimum is above its maximum.";

export const unnamedOrRepeated = (names = [], noun) =>
	(names.includes("") || new Set(names).size < names.length) && `Each ${noun} needs its own name.`;
