import type { account as vietnamese } from '../vi/account';

export const account: typeof vietnamese = {};
