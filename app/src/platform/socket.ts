import type {Socket, SocketListener} from '../types/services';

export function openSocket(url: string, listener: SocketListener): Socket {
  const socket = new WebSocket(url);
  socket.onopen = listener.onOpen;
  socket.onmessage = event => listener.onMessage(String(event.data));
  socket.onclose = listener.onClose;
  return socket;
}
