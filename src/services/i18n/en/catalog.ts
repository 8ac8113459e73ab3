import type { catalog as vietnamese } from '../vi/catalog';

export const catalog: typeof vietnamese = {};
