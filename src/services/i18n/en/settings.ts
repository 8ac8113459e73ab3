import type { settings as vietnamese } from '../vi/settings';

export const settings: typeof vietnamese = {};
