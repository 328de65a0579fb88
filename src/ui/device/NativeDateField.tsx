import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

import type { Instant } from '../../domain/records';
import { dayAndTime } from '../../i18n/timePhrases';
import { capitalised } from '../../i18n/words';
import { useWords, type DateFieldProps } from '../hooks/appContext';
import { useNow } from '../hooks/useNow';
import { Button } from '../primitives/Button';
import { FieldButton } from '../primitives/FieldButton';
import { Sheet } from '../primitives/Sheet';
import { usePalette } from '../theme/theme';

interface PickerProps extends Pick<DateFieldProps, 'label' | 'mode'> {
  start: Date;
  maximumDate: Date;
  describe(at: Instant): string;
  onDone(picked?: Date): void;
}

/** Android has no combined picker, so a time takes a date step and then a time step. */
function AndroidSteps({ mode, start, maximumDate, onDone }: PickerProps) {
  const { is24Hour } = useWords().format;
  const finish = useEffectEvent(onDone);
  const open = useEffectEvent(() => {
    const onDismiss = () => finish();
    const askTime = (value: Date) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        value,
        is24Hour,
        onDismiss,
        onValueChange: (_, time) => finish(time),
      });
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      maximumDate,
      startOnYearSelection: mode === 'date',
      onDismiss,
      onValueChange: (_, date) => (mode === 'date' ? finish(date) : askTime(date)),
    });
  });
  useEffect(() => open(), []);
  return null;
}

function AppleWheels({ label, mode, start, maximumDate, describe, onDone }: PickerProps) {
  const { t } = useWords();
  const [draft, setDraft] = useState(start);
  return (
    <Sheet title={label} onClose={() => onDone()}>
      <DateTimePicker
        mode={mode}
        display="spinner"
        value={draft}
        maximumDate={maximumDate}
        themeVariant={usePalette().scheme}
        onValueChange={(_, date) => setDraft(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label={t('form.useDate', { date: describe(draft.getTime()) })} onPress={() => onDone(draft)} />
    </Sheet>
  );
}

const Picker = Platform.OS === 'android' ? AndroidSteps : AppleWheels;

export function NativeDateField({ label, mode, value, startOpen = false, onChange }: DateFieldProps) {
  const words = useWords();
  const now = useNow();
  const [open, setOpen] = useState(startOpen);
  const describe = (at: Instant) => (mode === 'date' ? words.format.date(at) : dayAndTime(words, at, now));

  function begin() {
    Keyboard.dismiss();
    setOpen(true);
  }

  function finish(picked?: Date) {
    setOpen(false);
    if (picked) onChange(picked.getTime());
  }

  return (
    <>
      <FieldButton
        label={label}
        icon={mode === 'date' ? 'calendar' : 'clock'}
        value={value === null ? words.t('form.chooseDate') : capitalised(describe(value))}
        onPress={begin}
      />
      {/* The end of today, so that 23:50 can be picked just after midnight and read as last night. */}
      {open && (
        <Picker
          label={label}
          mode={mode}
          start={new Date(value ?? now)}
          maximumDate={endOfDay(now)}
          describe={describe}
          onDone={finish}
        />
      )}
    </>
  );
}
