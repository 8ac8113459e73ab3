import concurrently from 'concurrently';
import { existsSync } from 'node:fs';

import { toFailure } from '../src/services/api/errors';
import { DEMO_LOGIN } from './demo/login';
import { WorkshopSeeder } from './demo/WorkshopSeeder';
import { DEV_API_PORT } from './ports';
import {
  createServerEnvironment,
  getDatabaseUrl,
  prepareDatabase,
  PYTHON_PATH,
  SERVER_DIRECTORY,
  waitUntilHealthy,
} from './server/django';

const API_URL = `http://127.0.0.1:${DEV_API_PORT}`;

async function loadDemoWorkshop(): Promise<void> {
  await waitUntilHealthy(API_URL);
  try {
    const seeder = await WorkshopSeeder.create(API_URL, DEMO_LOGIN);
    await seeder.saveDemo();
  } catch (error) {
    // An earlier run created the demo workshop; keep what the developer has changed in it.
    if (toFailure(error).code !== 'email_taken') throw error;
  }
  console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
}

async function startDevelopment(): Promise<void> {
  if (!existsSync(PYTHON_PATH)) {
    console.error('server/.venv is missing; run `poetry -C server install` first.');
    process.exit(1);
  }
  const databaseUrl = getDatabaseUrl();
  try {
    prepareDatabase(databaseUrl);
  } catch {
    // The Python process has already printed the cause.
    process.exit(1);
  }

  const { result } = concurrently(
    [
      {
        command: `"${PYTHON_PATH}" manage.py runserver 0.0.0.0:${DEV_API_PORT}`,
        cwd: SERVER_DIRECTORY,
        env: createServerEnvironment(databaseUrl),
        raw: false,
        name: 'api',
      },
      // Raw output gives Expo the terminal, for its QR code and key commands.
      { command: 'expo start dev', raw: true },
    ],
    { killOthersOn: ['failure', 'success'] },
  );
  loadDemoWorkshop().catch((error: unknown) => console.error('Loading the demo failed:', error));
  await result.catch(() => process.exit(1));
  process.exit(0);
}

void startDevelopment();
