import { asCommand, asMedicine } from '../../domain/assistant/commands';
import { parseSpokenTemperature } from '../../domain/assistant/spokenTemperature';
import { selectedProfile } from '../../domain/children/profile';
import type { Instant } from '../../domain/records';
import { saySyncCaveat } from '../../i18n/assistantPhrases';
import type { Words } from '../../i18n/words';
import { within } from '../async';
import { requireChild } from '../services/refusals';
import { loadOverviews, loadProfiles } from '../store/childQueries';
import { selectById } from '../store/rows';
import type { Store } from '../store/store';
import type { SyncEngine } from '../sync/SyncEngine';
import { logTemperature, repeatDose, tellStatus, type CommandContext } from './commands';

export interface AssistantRequest {
  id: string;
  expiresAt: Instant;
  command: string;
  medicine?: string;
  /** What was said in answer to the last reply. */
  answer?: string;
}

export interface AssistantReply {
  speech: string;
  needsAnswer: boolean;
}

const SYNC_WAIT = 3000;
/** Kept back from the wait, so that a slow start and a slow link don't make the request expire. */
const TIME_TO_SAVE = 500;

const say = (speech: string): AssistantReply => ({ speech, needsAnswer: false });
const ask = (speech: string): AssistantReply => ({ speech, needsAnswer: true });

interface Dependencies {
  store: Store;
  words: Words;
  sync: SyncEngine;
  rebuildReminders(): Promise<void>;
}

/** The one handler behind Siri, Android's shortcuts and any other assistant. */
export function createAssistant({ store, words, sync, rebuildReminders }: Dependencies) {
  const { t } = words;
  const briefly = (work: Promise<unknown>, timeLeft = SYNC_WAIT) =>
    Promise.allSettled([within(Math.min(timeLeft, SYNC_WAIT), work)]);

  async function run(
    { id, expiresAt }: AssistantRequest,
    childId: string,
    command: (context: CommandContext) => string | Promise<string>,
  ): Promise<AssistantReply> {
    const [catchUp] = await briefly(
      sync.refresh(),
      Math.max(0, expiresAt - store.device.now() - TIME_TO_SAVE),
    );
    const { speech, child, saved } = await store.write(async (tx) => {
      const [profile, ...recorded] = await Promise.all([
        requireChild(tx, childId),
        selectById(tx.db, 'doses', id),
        selectById(tx.db, 'readings', id),
      ]);
      const isRepeat = recorded.some(Boolean);
      const [overview] = await loadOverviews(tx.db, [profile], tx.now);
      let reply: string = t(isRepeat ? 'assistant.alreadyRecorded' : 'assistant.expired');
      if (overview && !isRepeat && tx.now <= expiresAt) reply = await command({ tx, words, overview, id });
      return { speech: reply, child: profile, saved: tx.recordsChanged };
    });
    // iOS may suspend the app as soon as it has the reply.
    if (saved) await Promise.all([rebuildReminders(), briefly(sync.push())]);
    const status = await sync.status();
    const proven = status.proven && catchUp.status === 'fulfilled';
    const caveat = saySyncCaveat(words, child, { ...status, proven }, saved, store.device.now());
    return say([speech, ...caveat].join(' '));
  }

  async function answer(request: AssistantRequest): Promise<AssistantReply> {
    const { disclaimerAcceptedAt, voiceEnabled, selectedChildId } = store.settings.getState();
    if (disclaimerAcceptedAt === null) return say(t('assistant.notSetUp'));
    if (!voiceEnabled) return say(t('assistant.switchedOff'));
    const child = selectedProfile(await store.read(loadProfiles), selectedChildId);
    if (!child) return say(t('assistant.noChild'));

    const command = asCommand(request.command);
    if (command === 'logTemperature') {
      if (request.answer === undefined) return ask(t('assistant.askTemperature', { name: child.name }));
      const { value, problem } = parseSpokenTemperature(request.answer);
      if (value) return run(request, child.id, (context) => logTemperature(context, value));
      return problem === 'notANumber' ? ask(t('assistant.notANumber')) : say(t('assistant.outOfRange'));
    }
    const medicine = asMedicine(request.medicine);
    if (!command || !medicine) return say(t('assistant.notUnderstood'));
    return run(request, child.id, (context) =>
      (command === 'logDose' ? repeatDose : tellStatus)(context, medicine),
    );
  }

  // A redelivered request gets its first reply, even if a dose has become allowed since.
  const replies = new Map<string, Promise<AssistantReply>>();

  return (request: AssistantRequest): Promise<AssistantReply> => {
    const reply = replies.get(request.id) ?? answer(request).catch(() => say(t('assistant.failed')));
    replies.set(request.id, reply);
    return reply;
  };
}
