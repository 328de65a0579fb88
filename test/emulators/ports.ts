import { once } from 'node:events';
import { createServer } from 'node:net';

import config from '../../firebase.json';
import { EMULATOR_HOST } from './address';

/** Each port in firebase.json ends in a digit of its own, so offsets that are multiples of 10 never meet. */
export function shiftPorts(offset: number): { configJson: string; ports: number[] } {
  const ports: number[] = [];
  const configJson = JSON.stringify(config, (key, value) => {
    if (key !== 'port' && key !== 'websocketPort') return value;
    ports.push(value + offset);
    return value + offset;
  });
  return { configJson, ports };
}

export async function assertPortFree(port: number): Promise<void> {
  const server = createServer().listen(port, EMULATOR_HOST);
  try {
    await once(server, 'listening');
  } catch (cause) {
    throw new Error(`The Firebase emulators need port ${port}, which is taken.`, { cause });
  }
  await once(server.close(), 'close');
}
