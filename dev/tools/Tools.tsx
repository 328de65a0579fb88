import { useWindowDimensions } from 'react-native';

import { openBackup, restoreBackup } from '../../src/data/backup/backup';
import type { Services } from '../../src/data/openServices';
import { HOUR, MINUTE } from '../../src/domain/time';
import { movableNow, moveClock, useClockOffset } from '../standIns/clock';
import { AssistantPanel } from './AssistantPanel';
import { PhonePanel } from './PhonePanel';
import { sampleFamily } from './sampleFamily';

const CLOCK_STEPS = {
  '+15 min': 15 * MINUTE,
  '+1 h': HOUR,
  '+4 h': 4 * HOUR,
  '+24 h': 24 * HOUR,
  '−1 h': -HOUR,
};

/** The same as the page's own breakpoint, in public/index.html. */
const WIDE_WINDOW = 900;

async function loadSample({ store }: Services) {
  const text = sampleFamily(movableNow());
  const opened = await openBackup(store, new Blob([text]));
  if ('cause' in opened) throw new Error(`The sample family is ${opened.cause}`);
  await store.write(async (tx) => {
    await restoreBackup(tx, opened.backup, opened.questions);
    await tx.changeSettings({ disclaimerAcceptedAt: tx.now, storageChosen: true });
  });
}

async function reset({ family }: Services) {
  await family.erasePhone();
  moveClock(-useClockOffset.getState());
}

export function Tools({ services }: { services(): Promise<Services> }) {
  const offset = useClockOffset();
  if (useWindowDimensions().width < WIDE_WINDOW) return null;
  return (
    <>
      <h1>Feverlight preview</h1>
      <p>The real screens on real SQLite. These tools stand in for the phone around them.</p>
      <h2>Data</h2>
      <button onClick={() => void services().then(loadSample)}>Load the sample family</button>
      <button onClick={() => void services().then(reset)}>Reset</button>
      <h2>Clock</h2>
      {Object.entries(CLOCK_STEPS).map(([label, step]) => (
        <button key={label} onClick={() => moveClock(step)}>
          {label}
        </button>
      ))}
      {offset !== 0 && (
        <button onClick={() => moveClock(-offset)}>Moved by {offset / HOUR} h. Back to real time</button>
      )}
      <AssistantPanel services={services} />
      <PhonePanel />
    </>
  );
}
