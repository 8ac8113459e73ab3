import type { materials as vietnamese } from '../vi/materials';

export const materials: typeof vietnamese = {};
