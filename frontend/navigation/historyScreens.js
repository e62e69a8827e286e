/** See screens.js for the shape. */
export const HISTORY_SCREENS = {};
