import {
  dropDatabase,
  getDatabaseUrl,
  prepareDatabase,
  startServer,
} from '../../dev/server/django';
import { API_PORT } from './addresses';

const databaseUrl = getDatabaseUrl('_e2e');
dropDatabase(databaseUrl);
prepareDatabase(databaseUrl);
void startServer({ databaseUrl, port: API_PORT });
