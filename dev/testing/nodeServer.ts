import WebSocket from 'ws';

import type { ApiServer } from './testServices';

/** Reaches a running server from Node, which has no global WebSocket before version 22. */
export function connectToServer(apiUrl: string): ApiServer {
  return {
    apiUrl,
    fetch: (request) => fetch(request),
    openSocket(url, handlers) {
      const socket = new WebSocket(url);
      socket.on('open', handlers.onOpen);
      socket.on('message', (data) => handlers.onMessage(String(data)));
      socket.on('close', handlers.onClose);
      // A close event follows each error.
      socket.on('error', () => undefined);
      return socket;
    },
  };
}
