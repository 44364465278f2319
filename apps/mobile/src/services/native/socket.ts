import type { OpenSocket } from '../socket';

export const openSocket: OpenSocket = (url, protocols, listener) => {
  const socket = new WebSocket(url, protocols);
  socket.onmessage = ({ data }) => listener.onMessage(data);
  socket.onclose = () => listener.onClose();
  return socket;
};
