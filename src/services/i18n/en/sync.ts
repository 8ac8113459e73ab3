import type { sync as vietnamese } from '../vi/sync';

export const sync: typeof vietnamese = {};
