import type { formula as vietnamese } from '../vi/formula';

export const formula: typeof vietnamese = {};
