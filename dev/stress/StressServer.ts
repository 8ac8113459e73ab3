import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';

import {
  dropDatabase,
  getDatabaseUrl,
  prepareDatabase,
  startServer,
  stopServer,
} from '../server/django';

/** Short enough that tokens really expire many times in a run. */
const ACCESS_TOKEN_SECONDS = '4';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A server process on loopback with a database of its own. */
export class StressServer {
  private readonly databaseUrl = getDatabaseUrl(`_stress_${process.pid}`);
  private process: ChildProcess | null = null;
  private port = 0;

  constructor(private readonly directory?: string) {}

  get apiUrl(): string {
    return `http://127.0.0.1:${this.port}`;
  }

  async start(): Promise<void> {
    this.port = await findFreePort();
    prepareDatabase(this.databaseUrl);
    await this.restart();
  }

  /** Kills the process without letting it finish its requests. */
  async restart(): Promise<void> {
    if (this.process) await stopServer(this.process);
    const { databaseUrl, port, directory } = this;
    const environment = { ACCESS_TOKEN_SECONDS };
    this.process = await startServer({ databaseUrl, port, directory, environment });
  }

  async stop(): Promise<void> {
    if (this.process) await stopServer(this.process);
    dropDatabase(this.databaseUrl);
  }
}
