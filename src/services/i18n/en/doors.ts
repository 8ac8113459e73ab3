import type { doors as vietnamese } from '../vi/doors';

export const doors: typeof vietnamese = {};
