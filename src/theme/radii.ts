export const RADII = { field: 12, row: 16, sheet: 24, card: 32 };
