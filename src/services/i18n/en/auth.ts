import type { auth as vietnamese } from '../vi/auth';

export const auth: typeof vietnamese = {};
