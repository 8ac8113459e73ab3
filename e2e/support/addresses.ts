import path from 'node:path';

export const API_PORT = 8100;
export const APP_PORT = 8181;

/** Set E2E_API_URL and E2E_APP_URL to test servers that are already running. */
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
/** The server writes each email to a file here. */
export const MAIL_DIRECTORY = process.env.E2E_MAIL_DIRECTORY ?? path.resolve('.cache/e2e-mail');
