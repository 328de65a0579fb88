import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { repeatOf, statusOf } from '../../../domain/children/overview';
import { MEDICINES, type Medicine } from '../../../domain/records';
import { MINUTE } from '../../../domain/time';
import { sayStatus } from '../../../i18n/assistantPhrases';
import { amountWithStrength, medicineName } from '../../../i18n/dosePhrases';
import { BlindSpotHint } from '../../components/BlindSpotHint';
import { StackScreen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { useServices, useSetting, useWords } from '../../hooks/appContext';
import { useSelectedOverview } from '../../hooks/queries';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import type { RootStackParams } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { Chips } from '../../primitives/Chips';
import { Stack } from '../../primitives/Layout';
import { TextField } from '../../primitives/TextField';

/** Where Android's shortcuts land. Any app can open it, so it only asks until the caregiver taps Save. */
export function AssistantScreen({ route: { params } }: { route: { params: RootStackParams['Assistant'] } }) {
  const words = useWords();
  const { t } = words;
  const { assistant, device } = useServices();
  const navigation = useNavigation();
  const overview = useSelectedOverview();
  const now = useNow();
  const { run, busy } = useTask();
  const { command } = params;
  const [medicine, setMedicine] = useState(command === 'logTemperature' ? undefined : params.medicine);
  const [answer, setAnswer] = useState('');
  const [reply, setReply] = useState<{ speech: string; isFinal: boolean }>();

  const send = (request: { command: string; medicine?: Medicine; answer?: string }, { saves = false } = {}) =>
    run(async () => {
      const { speech, needsAnswer } = await assistant({
        ...request,
        id: device.newId(),
        expiresAt: device.now() + MINUTE,
      });
      setMedicine(request.medicine);
      setReply({ speech, isFinal: saves && !needsAnswer });
      device.speak(speech);
    });

  const begin = useEffectEvent(() => {
    if (command === 'logTemperature') void send({ command });
    else if (medicine) void send({ command: 'doseStatus', medicine });
  });
  useEffect(() => begin(), []);

  const status = overview && medicine && statusOf(overview, medicine, words.region, now);
  // Worked out afresh, since a dose can be logged while this screen stays open.
  const currentAnswer =
    useSetting('voiceEnabled') &&
    reply &&
    !reply.isFinal &&
    status &&
    sayStatus(words, overview.child, status, now);

  function mainButton() {
    if (!overview || !reply || reply.isFinal || command === 'doseStatus') {
      return (
        <Button kind="secondary" label={t('voice.done')} busy={busy} onPress={() => navigation.goBack()} />
      );
    }
    const { child } = overview;
    const save = {
      label: t('voice.save', { name: child.name }),
      busy,
      onPress: () => void send({ command, medicine, answer }, { saves: true }),
    };
    if (!status) return <Button {...save} />;
    const { strength, amount } = repeatOf(overview, status, now);
    if (status.allowed && strength && amount)
      return <Button {...save} detail={amountWithStrength(words, amount, strength)} />;
    return (
      <Button
        kind="secondary"
        label={t('dose.log')}
        onPress={() =>
          navigation.dispatch(StackActions.replace('LogMedicine', { childId: child.id, medicine }))
        }
      />
    );
  }

  return (
    <StackScreen title={t(`voice.androidShortcuts.${command}`)} child={overview?.child} footer={mainButton()}>
      {command !== 'logTemperature' && !reply?.isFinal && (
        <Chips
          label={t('dose.medicine')}
          options={MEDICINES}
          selected={medicine}
          nameOf={(each) => medicineName(words, each)}
          onSelect={(chosen) => void send({ command: 'doseStatus', medicine: chosen })}
        />
      )}
      <Stack role="status">
        <EmptyState
          icon="mic"
          title={currentAnswer || reply?.speech || t(busy ? 'states.loading' : 'voice.whichMedicine')}
        />
      </Stack>
      {!!currentAnswer && <BlindSpotHint child={overview.child} />}
      {command === 'logTemperature' && !reply?.isFinal && (
        <TextField
          label={t('reading.temperature')}
          inputMode="decimal"
          autoFocus
          value={answer}
          onChangeText={setAnswer}
        />
      )}
    </StackScreen>
  );
}
