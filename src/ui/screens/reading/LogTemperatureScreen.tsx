import { useState } from 'react';

import { saveReading } from '../../../data/services/readings';
import { RIGHT_NOW } from '../../../domain/input/entryTime';
import { optionalText } from '../../../domain/input/text';
import { MAX_LENGTH, METHODS, TEMPERATURE_UNITS, type TemperatureUnit } from '../../../domain/records';
import { parseTemperature, valueIn, type Temperature } from '../../../domain/temperature/scale';
import { temperatureText } from '../../../i18n/temperaturePhrases';
import { forRouteChild } from '../../components/childScreens';
import { DeleteEntryButton } from '../../components/DeleteEntryButton';
import { StackScreen } from '../../components/Screen';
import { TimeField, timeProblemText } from '../../components/TimeField';
import { useHost, useSetting } from '../../hooks/appContext';
import { lengthProblem, useFormScreen } from '../../hooks/useFormScreen';
import type { RootStackParams } from '../../navigation/routes';
import { Button } from '../../primitives/Button';
import { Chips } from '../../primitives/Chips';
import { Section } from '../../primitives/Layout';
import { TextField } from '../../primitives/TextField';
import { TemperatureDial, temperatureProblem } from './TemperatureDial';

const measurementOf = ({ valueC, typedValue, typedUnit }: Temperature): Temperature => ({
  valueC,
  typedValue,
  typedUnit,
});

export const LogTemperatureScreen = forRouteChild<RootStackParams['LogTemperature']>(function LogTemperature({
  overview: { child },
  params: { reading },
}) {
  const { words, device } = useHost();
  const { t, format } = words;
  const { name } = child;
  const usualUnit = useSetting('unit');
  const lastMethod = useSetting('lastMethod');
  const [id] = useState(() => reading?.id ?? device.newId());

  const form = useFormScreen(
    {
      degrees: reading ? format.degrees(valueIn(reading, usualUnit)) : '',
      unit: usualUnit,
      /** What `degrees` was converted from, kept until it is typed over so that 101.0 °F survives a trip through °C. */
      original: reading ? measurementOf(reading) : null,
      method: reading?.method ?? lastMethod,
      time: reading ? { at: reading.takenAt } : RIGHT_NOW,
      note: reading?.note ?? '',
    },
    (values) => ({
      degrees: temperatureProblem(words, values.degrees, values.unit),
      note: lengthProblem(words, values.note, MAX_LENGTH.note),
    }),
  );
  const { degrees, unit, original, method, time, note } = form.values;
  const temperature = original ?? parseTemperature(degrees, unit).value;

  function type(text: string) {
    form.set('original', null);
    form.set('degrees', text);
  }

  function switchUnit(next: TemperatureUnit) {
    form.set('unit', next);
    form.set('original', temperature ?? null);
    form.set('degrees', temperature ? format.degrees(valueIn(temperature, next)) : degrees);
  }

  async function save() {
    if (!temperature) return;
    const result = await form.write(async (tx) => {
      // The thermometer will show the same unit next time.
      if (!reading) await tx.changeSettings({ unit });
      return saveReading(tx, { id, childId: child.id, temperature, method, time, note: optionalText(note) });
    });
    if (result.outcome === 'badTime') return form.reject('time', timeProblemText(words, result.problem));
    device.vibrate('saved');
    form.close();
    form.offerUndo([result.change], { entry: temperatureText(words, temperature, unit), name });
  }

  const saveLabel = temperature
    ? t('reading.save', { temperature: temperatureText(words, temperature, unit), name })
    : t('reading.saveReading', { name });
  return (
    <StackScreen
      title={t(reading ? 'reading.edit' : 'reading.log')}
      child={child}
      footer={<Button label={saveLabel} onPress={() => form.submit(save)} />}
    >
      <TemperatureDial
        text={degrees}
        unit={unit}
        temperature={temperature}
        error={form.errorOf('degrees')}
        onChangeText={type}
        onSwitchUnit={switchUnit}
      />
      <Chips
        label={t('reading.unit')}
        options={TEMPERATURE_UNITS}
        selected={unit}
        nameOf={(each) => t(`units.${each}`)}
        onSelect={switchUnit}
      />
      <Section title={t('reading.method')}>
        <Chips
          label={t('reading.method')}
          perRow={3}
          options={METHODS}
          selected={method}
          nameOf={(each) => t(`method.${each}`)}
          onSelect={(chosen) => form.set('method', chosen)}
        />
      </Section>
      <TimeField
        value={time}
        storedAt={reading?.takenAt}
        error={form.errorOf('time')}
        onChange={(chosen) => form.set('time', chosen)}
      />
      <TextField
        label={t('form.note')}
        multiline
        value={note}
        error={form.errorOf('note')}
        onChangeText={(text) => form.set('note', text)}
      />
      {reading && <DeleteEntryButton entry={reading} child={child} onDeleted={form.close} />}
    </StackScreen>
  );
});
