import type { projects as vietnamese } from '../vi/projects';

export const projects: typeof vietnamese = {};
