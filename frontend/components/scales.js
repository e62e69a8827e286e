export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const RADIUS = { tile: 12, button: 16, card: 20 };

/** Sized for a gloved thumb. */
export const TARGET = { least: 48, main: 56 };

export const COLUMN_WIDTH = 720;
