/** Every API reply carries the server's clock. A Wi-Fi login page does not. */
export const SERVER_TIME_HEADER = "server-time";

/** With `Prefer: changes`, a write answers `{ changes }`, all that it changed, in place of its record. */
export const PREFER_CHANGES = "changes";

/** Where one locked record of each kind is read, by its id. */
export const DOCUMENT_PATHS = {
	submission: "/form-submissions",
	inspection: "/inspections",
	repair: "/repairs",
	invoice: "/invoices",
};
