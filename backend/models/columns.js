import { DataTypes } from "sequelize";

export const { BOOLEAN, DATE, DATEONLY, DECIMAL, INTEGER, JSON, TEXT, UUID } = DataTypes;

export const key = type => ({ type, primaryKey: true });

/** `each(TEXT, "plate type")` is `{ plate: TEXT, type: TEXT }`. */
export const each = (type, names) => Object.fromEntries(names.split(" ").map(name => [name, type]));

export const owned = (id = { id: key(UUID) }) => ({ ...id, companyId: UUID, revision: INTEGER });

export const authored = { authorId: UUID, receivedAt: DATE };

export const printable = { ...authored, facts: JSON, ...each(TEXT, "copyToken pdfUrl") };

export const filled = {
	templateId: UUID,
	templateVersion: INTEGER,
	title: TEXT,
	submittedAt: DATE,
	...each(JSON, "fields answers libraryPhotos signature"),
};
