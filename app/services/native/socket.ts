import type { Socket, SocketHandlers } from '../types';

export function openSocket(url: string, handlers: SocketHandlers): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => handlers.onOpen();
  webSocket.onmessage = event => handlers.onMessage(String(event.data));
  // A failed connection emits `error` and then `close`.
  webSocket.onclose = () => handlers.onClose();
  return {
    send: text => webSocket.send(text),
    close: () => webSocket.close(),
  };
}
