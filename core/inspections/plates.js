/** A plate whatever its case, spaces or dashes. */
export const barePlate = plate => plate.toUpperCase().replace(/[\s-]/g, "");

export const plateIncludes = ({ plate }, typed) => barePlate(plate).includes(barePlate(typed));
