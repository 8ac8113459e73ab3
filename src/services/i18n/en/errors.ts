import type { errors as vietnamese } from '../vi/errors';

export const errors: typeof vietnamese = {};
