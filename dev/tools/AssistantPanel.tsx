import { useState } from 'react';

import type { AssistantRequest } from '../../src/data/assistant/assistant';
import type { Services } from '../../src/data/openServices';
import { movableNow } from '../standIns/clock';

const PHRASES = [
  'Log paracetamol',
  'Log ibuprofen',
  'Log temperature',
  'When can I give ibuprofen',
  'When can I give paracetamol',
];
const REQUEST_LIFETIME = 5500;

/** The part that Siri plays on a phone: matching words to a command. */
function recognise(phrase: string) {
  const medicine = /paracetamol|ibuprofen/.exec(
    phrase.toLowerCase().replace('acetaminophen', 'paracetamol'),
  )?.[0];
  if (/^\s*log\b/i.test(phrase))
    return { command: /temperature/i.test(phrase) ? 'logTemperature' : 'logDose', medicine };
  return { command: 'doseStatus', medicine };
}

async function send({ assistant }: Services, request: Omit<AssistantRequest, 'id' | 'expiresAt'>) {
  const start = performance.now();
  const reply = await assistant({
    ...request,
    id: crypto.randomUUID(),
    expiresAt: movableNow() + REQUEST_LIFETIME,
  });
  return { ...reply, took: performance.now() - start };
}

export function AssistantPanel({ services }: { services(): Promise<Services> }) {
  const [exchange, setExchange] = useState<{
    said: string;
    speech: string;
    waitingCommand: string | null;
    took?: number;
  }>();
  const waitingCommand = exchange?.waitingCommand;

  async function say(said: string, { isAnswer = false } = {}) {
    const request = isAnswer && waitingCommand ? { command: waitingCommand, answer: said } : recognise(said);
    setExchange({ said, speech: '…', waitingCommand: null });
    const { speech, needsAnswer, took } = await send(await services(), request);
    setExchange({ said, speech, took, waitingCommand: needsAnswer ? request.command : null });
  }

  return (
    <section aria-label="Assistant">
      <h2>Assistant</h2>
      {PHRASES.map((phrase) => (
        <button key={phrase} onClick={() => void say(phrase)}>
          “{phrase}”
        </button>
      ))}
      <form action={(form) => say(String(form.get('phrase')), { isAnswer: true })}>
        <input
          name="phrase"
          aria-label="Phrase"
          placeholder={waitingCommand ? 'Your answer' : 'Type a phrase'}
          autoComplete="off"
        />
        <button>Say</button>
      </form>
      {exchange && (
        <>
          <p>
            “{exchange.said}”{' '}
            {exchange.took !== undefined && (
              <small data-testid="assistant-time">{exchange.took.toFixed(1)} ms</small>
            )}
          </p>
          <p data-testid="assistant-reply">
            <b>{exchange.speech}</b>
          </p>
        </>
      )}
    </section>
  );
}
