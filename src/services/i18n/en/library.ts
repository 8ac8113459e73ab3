import type { library as vietnamese } from '../vi/library';

export const library: typeof vietnamese = {};
