import type { components } from '../api/schema';

export const SYSTEM_FILE_FORMAT = 'cuachuan-system';
export const SYSTEM_FILE_VERSION = 1;

export type SystemFile = components['schemas']['SystemFile'];
export type ImportPreview = components['schemas']['ImportPreview'];
