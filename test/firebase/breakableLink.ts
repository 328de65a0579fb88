import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { EMULATOR_HOST, emulatorPorts } from '../emulators/address';

/** A relay in front of the Firestore emulator, so that an outage really cuts the connection. */
export async function breakableLink(isDown) {
  const sockets = new Set();
  let isSilent = false;
  const relay = createServer({ noDelay: true }, (socket) => {
    if (isDown()) return socket.destroy();
    sockets.add(socket.unref());
    if (isSilent) return;
    const emulator = connect({ host: EMULATOR_HOST, port: emulatorPorts().firestore, noDelay: true });
    pipeline(socket, emulator.unref(), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, EMULATOR_HOST).unref(), 'listening');
  return {
    port: relay.address().port,
    cut: () => sockets.forEach((socket) => socket.destroy()),

    /** No connection that is open during `work` carries anything again, and none says so. */
    silentDuring(work) {
      isSilent = true;
      sockets.forEach((socket) => socket.unpipe());
      return work().finally(() => (isSilent = false));
    },
  };
}
