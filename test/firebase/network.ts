const { fetch, setTimeout } = globalThis;

// The emulators close a connection that has been idle for a few seconds. A busy test process has not noticed
// yet, and its next request would fail: a browser then sends it again, but Node does not.
globalThis.fetch = (...request) => {
  const closing = new Request(...request);
  closing.headers.set('Connection', 'close');
  return fetch(closing);
};

// A closed WebChannel leaves a 45 s watchdog behind, which would keep Jest from exiting.
globalThis.setTimeout = (...timer) => setTimeout(...timer).unref();
