/** Stands in for the chat socket, from the server's side. `open` is the client's `openSocket`. */
export function createTestChatSocket() {
  let client;
  const socket = {
    reachable: true,
    /** The frames that the app has sent. */
    received: [],
    emit: (frame) => client?.onText(JSON.stringify(frame)),
    /** Closes the connection, and refuses new ones until `reachable` is set again. */
    cut() {
      socket.reachable = false;
      client?.onClose();
    },
    open(_url, handlers) {
      client = handlers;
      const soon = (act) => void Promise.resolve().then(() => client === handlers && act());
      soon(socket.reachable ? handlers.onOpen : handlers.onClose);
      return {
        send(text) {
          const frame = JSON.parse(text);
          socket.received.push(frame);
          soon(() => socket.emit({ type: frame.token ? 'ready' : 'pong' }));
        },
        close() {
          if (client === handlers) client = undefined;
        },
      };
    },
  };
  return socket;
}
