import type { cutting as vietnamese } from '../vi/cutting';

export const cutting: typeof vietnamese = {};
