/** Listens for the workshop's revision, and reports when it needs to be connected again. */
import { z } from 'zod';

import type { Services, Socket } from '../device/services';
import { getBackoffMs } from './backoff';

const messageSchema = z.object({ revision: z.number() });

interface ChangeSocketOptions {
  services: Services;
  getToken: () => string | undefined;
  onRevision: (revision: number) => void;
  /** Called after a backoff once the socket has closed. It should lead to `connect`. */
  onReconnectDue: () => void;
}

export interface ChangeSocket {
  /** Does nothing while the socket is open or waits for its backoff. */
  connect: () => void;
  disconnect: () => void;
}

function parseRevision(text: string): number | null {
  try {
    return messageSchema.parse(JSON.parse(text)).revision;
  } catch {
    return null;
  }
}

export function createChangeSocket(options: ChangeSocketOptions): ChangeSocket {
  const { services } = options;
  const url = `${services.apiUrl.replace(/^http/, 'ws')}/sync/socket`;
  let activeSocket: Socket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connect(): void {
    if (activeSocket || timer) return;
    const socket = services.openSocket(url, {
      onOpen() {
        if (socket === activeSocket) socket.send(JSON.stringify({ token: options.getToken() }));
      },
      onMessage(text) {
        const revision = parseRevision(text);
        if (socket !== activeSocket || revision === null) return;
        failureCount = 0;
        options.onRevision(revision);
      },
      onClose() {
        if (socket !== activeSocket) return;
        activeSocket = null;
        failureCount += 1;
        timer = setTimeout(() => {
          timer = undefined;
          options.onReconnectDue();
        }, getBackoffMs(failureCount));
      },
    });
    activeSocket = socket;
  }

  function disconnect(): void {
    const socket = activeSocket;
    activeSocket = null;
    clearTimeout(timer);
    timer = undefined;
    socket?.close();
  }

  return { connect, disconnect };
}
