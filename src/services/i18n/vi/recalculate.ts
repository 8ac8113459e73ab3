export const recalculate = {};
