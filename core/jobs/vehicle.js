const joined = (parts, separator) => parts.filter(Boolean).join(separator);

export const vehicleName = ({ make, model, plate }) =>
	joined([make, model], " ") || plate || "Vehicle";

/** "Silver Honda Civic, ABCD 123" */
export const describeVehicle = ({ colour, make, model, plate }) =>
	joined([joined([colour, make, model], " "), plate], ", ");
