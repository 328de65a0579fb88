import { EventEmitter } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { requireOptionalNativeModule } from 'expo';

import { serveAssistant } from '../../modules/assistant';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

const request = { id: 'a', expiresAt: 1, command: 'logTemperature' };

/** A stand-in that takes its names from the Swift source, so a rename on one side alone fails here. */
function linkSwiftModule() {
  const swift = readFileSync(join(__dirname, '../../modules/assistant/ios/AssistantModule.swift'), 'utf8');
  const [, moduleName] = swift.match(/Name\("(\w+)"\)/);
  const [, event] = swift.match(/requestEvent = "(\w+)"/);
  const native = new EventEmitter();
  const calls = [];
  for (const [, name] of swift.matchAll(/Function\("(\w+)"\)/g)) {
    native[name] = (...args) => calls.push([name, ...args]);
  }
  jest
    .mocked(requireOptionalNativeModule)
    .mockImplementation((name) => (name === moduleName ? native : null));

  return async function ask() {
    native.emit(event, request);
    await setImmediate();
    return calls;
  };
}

describe('serveAssistant', () => {
  it("returns the handler's reply to the request that asked", async () => {
    const ask = linkSwiftModule();
    const handle = jest.fn().mockResolvedValue({ speech: 'What is the reading?', needsAnswer: true });
    serveAssistant(handle);

    expect(await ask()).toEqual([['reply', 'a', 'What is the reading?', true]]);
    expect(handle.mock.calls).toEqual([[request]]);
  });

  it('gives up at once when the handler fails', async () => {
    const ask = linkSwiftModule();
    serveAssistant(() => Promise.reject(new Error('The database is locked')));

    expect(await ask()).toEqual([['giveUp', 'a']]);
  });

  it('does nothing where there is no native module', () => {
    jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

    expect(() => serveAssistant(jest.fn())).not.toThrow();
  });
});
