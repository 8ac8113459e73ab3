import { spawnSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { DEMO_LOGIN } from './demo/login';
import type { FakeApiSwitches } from './fakeApi/createFakeApi';
import { loadLibrary } from './library/loadLibrary';

const { values } = parseArgs({
  options: {
    delay: { type: 'string', default: '0' },
    offline: { type: 'boolean', default: false },
    status: { type: 'string' },
  },
});
const switches: FakeApiSwitches = {
  delayMs: Number(values.delay),
  isOffline: values.offline,
  forcedStatus: values.status ? Number(values.status) : null,
};

// Expo serves dev/public, from which the fake API loads the library and builds the demo workshop.
mkdirSync('dev/public', { recursive: true });
writeFileSync('dev/public/library.json', JSON.stringify(loadLibrary()));

console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
const { status } = spawnSync('expo start dev', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_FAKE_API_SWITCHES: JSON.stringify(switches) },
});
process.exitCode = status ?? 1;
