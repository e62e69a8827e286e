/** A phone has no such keys. */
export const watchUndoKeys = () => undefined;
