import type { quote as vietnamese } from '../vi/quote';

export const quote: typeof vietnamese = {};
