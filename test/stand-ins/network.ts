/**
 * A phone's network: its signal, and a `fetch` that fails while it is off. Set `intercept` to
 * `(request, pass) => response` to come between the phone and the server.
 */
export function createTestNetwork(realFetch) {
  const listeners = new Set<(connected: boolean) => void>();
  const network = {
    connected: true,
    intercept: null,
    /** Every call that left the phone, as `{method, path, body, headers}`. */
    requests: [],
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(connected) {
      network.connected = connected;
      for (const listener of [...listeners]) listener(connected);
    },
    async fetch(url, init) {
      if (!network.connected) throw new TypeError('Network request failed');
      const request = {
        method: init.method,
        path: new URL(url).pathname,
        body: typeof init.body === 'string' ? JSON.parse(init.body) : init.body,
        headers: init.headers,
      };
      network.requests.push(request);
      const pass = () => realFetch(url, init);
      return network.intercept ? network.intercept(request, pass) : pass();
    },
  };
  return network;
}
