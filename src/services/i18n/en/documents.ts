import type { documents as vietnamese } from '../vi/documents';

export const documents: typeof vietnamese = {};
