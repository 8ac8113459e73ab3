/** Writes the OpenAPI file from the server's code, and the app's API types from that file. */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import openapiTypescript, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { runPython, SERVER_DIRECTORY } from './django';

const OPENAPI_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const TYPES_PATH = path.resolve('src/services/api/schema.d.ts');

async function generateApi(): Promise<void> {
  runPython(['manage.py', 'spectacular', '--validate', '--fail-on-warn', '--file', OPENAPI_PATH]);
  const nodes = await openapiTypescript(pathToFileURL(OPENAPI_PATH));
  writeFileSync(TYPES_PATH, COMMENT_HEADER + astToString(nodes));
}

void generateApi();
