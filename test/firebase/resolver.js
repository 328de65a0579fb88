/**
 * Loads Firestore's browser build, which speaks WebChannel as a phone does. Its Node build speaks gRPC,
 * on which the emulator garbles a stream now and then (firebase-tools issue 8654).
 */
module.exports = (name, options) =>
  options.defaultResolver(
    name,
    name === '@firebase/firestore' ? { ...options, conditions: ['browser', 'require'] } : options,
  );
