import { execFileSync, spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const SERVER_DIRECTORY = path.resolve('server');
export const PYTHON_PATH = path.join(
  SERVER_DIRECTORY,
  '.venv',
  process.platform === 'win32' ? 'Scripts/python.exe' : 'bin/python',
);
const DATABASE_SCRIPT_PATH = path.resolve('dev/server/manage_database.py');
const DEFAULT_DATABASE_URL = 'postgres:///cuachuan';
const START_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 100;

/** Returns DATABASE_URL, with `nameSuffix` appended to the name of its database. */
export function getDatabaseUrl(nameSuffix = ''): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname += nameSuffix;
  return url.href;
}

export function createServerEnvironment(databaseUrl: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    DATABASE_URL: databaseUrl,
  };
}

/** Runs Python in the server's environment and returns its standard output. */
export function runPython(args: string[], databaseUrl = getDatabaseUrl()): string {
  return execFileSync(PYTHON_PATH, args, {
    cwd: SERVER_DIRECTORY,
    env: createServerEnvironment(databaseUrl),
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    maxBuffer: Infinity,
  });
}

/** Creates the database if it is missing, and migrates it. */
export function prepareDatabase(databaseUrl: string): void {
  runPython([DATABASE_SCRIPT_PATH, 'create'], databaseUrl);
  runPython(['manage.py', 'migrate', '--no-input'], databaseUrl);
}

export function dropDatabase(databaseUrl: string): void {
  runPython([DATABASE_SCRIPT_PATH, 'drop'], databaseUrl);
}

export async function waitUntilHealthy(apiUrl: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${apiUrl}/health did not answer within ${START_TIMEOUT_MS} ms.`);
}

interface ServerOptions {
  databaseUrl: string;
  port: number;
  directory?: string;
  environment?: Record<string, string>;
  stdio?: StdioOptions;
}

/** Starts one server process on loopback, and resolves once it answers. */
export async function startServer(options: ServerOptions): Promise<ChildProcess> {
  const { databaseUrl, port, directory = SERVER_DIRECTORY, stdio = 'ignore' } = options;
  const server = spawn(PYTHON_PATH, ['manage.py', 'runserver', '--noreload', `127.0.0.1:${port}`], {
    cwd: directory,
    env: { ...createServerEnvironment(databaseUrl), ...options.environment },
    stdio,
  });
  await waitUntilHealthy(`http://127.0.0.1:${port}`).catch((error: unknown) => {
    server.kill();
    throw error;
  });
  return server;
}

export async function stopServer(server: ChildProcess): Promise<void> {
  if (server.kill('SIGKILL')) await once(server, 'exit');
}
