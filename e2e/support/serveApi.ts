import { rmSync } from 'node:fs';
import path from 'node:path';

import {
  dropDatabase,
  getDatabaseUrl,
  prepareDatabase,
  startServer,
} from '../../dev/server/django';
import { API_PORT, MAIL_DIRECTORY } from './addresses';

const databaseUrl = getDatabaseUrl('_e2e');
const mediaDirectory = path.resolve('.cache/e2e-media');

for (const directory of [MAIL_DIRECTORY, mediaDirectory])
  rmSync(directory, { recursive: true, force: true });
dropDatabase(databaseUrl);
prepareDatabase(databaseUrl);
void startServer({
  databaseUrl,
  port: API_PORT,
  environment: { EMAIL_URL: `filemail:///${MAIL_DIRECTORY}`, MEDIA_ROOT: mediaDirectory },
});
