import type { calibration as vietnamese } from '../vi/calibration';

export const calibration: typeof vietnamese = {};
