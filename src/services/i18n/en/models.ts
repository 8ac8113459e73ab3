import type { models as vietnamese } from '../vi/models';

export const models: typeof vietnamese = {};
