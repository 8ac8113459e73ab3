import type { exporting as vietnamese } from '../vi/exporting';

export const exporting: typeof vietnamese = {};
