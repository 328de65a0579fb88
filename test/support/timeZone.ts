export function inTimeZone(zone, run) {
  globalThis.setTimeZone(zone);
  try {
    return run();
  } finally {
    globalThis.setTimeZone();
  }
}
