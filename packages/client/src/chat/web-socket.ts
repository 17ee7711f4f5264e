import type { OpenSocket } from '../ports';

/** Takes the platform's WebSocket class, as the client is handed the platform's `fetch`. */
export function socketOpener(Socket: typeof WebSocket): OpenSocket {
  return (url, { onOpen, onText, onClose }) => {
    const socket = new Socket(url);
    socket.onopen = onOpen;
    socket.onmessage = ({ data }) => onText(String(data));
    socket.onclose = onClose;
    // Every error is followed by a close.
    socket.onerror = () => undefined;
    return {
      send: (text) => socket.send(text),
      close() {
        socket.onopen = socket.onmessage = socket.onclose = null;
        socket.close();
      },
    };
  };
}
