import type { recalculate as vietnamese } from '../vi/recalculate';

export const recalculate: typeof vietnamese = {};
