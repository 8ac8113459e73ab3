import type { common as vietnamese } from '../vi/common';

export const common: typeof vietnamese = {};
