import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { newest, oldestFirst } from '../../../domain/order';
import { timeOf, type Reading } from '../../../domain/records';
import { peakOf } from '../../../domain/report/summary';
import { valueIn } from '../../../domain/temperature/scale';
import { HOUR } from '../../../domain/time';
import { forSelectedChild } from '../../components/childScreens';
import { FeverChart } from '../../components/FeverChart';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { TabHeader } from '../../components/TabHeader';
import { useSetting, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Chips } from '../../primitives/Chips';
import { Row } from '../../primitives/Layout';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Text } from '../../primitives/Text';
import { SPACE } from '../../theme/tokens';
import { useIsNarrow } from '../../theme/useIsNarrow';
import { EntryStepper } from './EntryStepper';

const RANGES = [
  { name: 'day', hours: 24 },
  { name: 'twoDays', hours: 48 },
  { name: 'week', hours: 168 },
] as const;
type Range = (typeof RANGES)[number];
/** The chart takes what the rest of the screen leaves. */
const CHART_HEIGHT = { least: 210, most: 560, restOfScreen: 540 };

export const ChartScreen = forSelectedChild(function Chart({ overview }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const unit = useSetting('unit');
  const isNarrow = useIsNarrow();
  const room = useWindowDimensions().height - CHART_HEIGHT.restOfScreen;
  const height = Math.min(Math.max(room, CHART_HEIGHT.least), CHART_HEIGHT.most);
  const now = useNow();
  const [chosen, setChosen] = useState<Range>(RANGES[0]);
  const { hours } = chosen;
  const [selectedId, setSelectedId] = useState<string>();
  const { child } = overview;

  const spec = useMemo(() => {
    const from = now - hours * HOUR;
    const readings = overview.readings.filter(({ takenAt }) => takenAt >= from);
    const doses = overview.doses.filter(({ givenAt }) => givenAt >= from);
    return { readings, doses, from, to: now, unit, height };
  }, [overview, hours, now, unit, height]);
  const entries = oldestFirst([...spec.readings, ...spec.doses], timeOf);
  const latest = newest(spec.readings, timeOf);
  const selected = entries.find(({ id }) => id === selectedId) ?? latest ?? entries.at(-1);

  const degrees = (reading: Reading | null) => (reading ? `${format.degrees(valueIn(reading, unit))}°` : '–');
  const figures = [
    [t('chart.latest'), degrees(latest)],
    [t('chart.peak'), degrees(peakOf(spec.readings))],
    [t('chart.doses'), format.number(spec.doses.length)],
  ];
  const range = t(`chart.ranges.${chosen.name}`);
  const contents = [
    t('counts.readings', { count: spec.readings.length }),
    ...figures.map((figure) => figure.join(' ')),
  ].join(', ');
  const reportButton = (
    <Button
      grow
      kind="secondary"
      icon="report"
      label={t('report.title')}
      onPress={() => navigation.navigate('Report', { childId: child.id })}
    />
  );

  return (
    <Screen aboveTabs header={<TabHeader title={t('tabs.Chart')} child={child} />}>
      <ScrollArea>
        <Chips<Range>
          label={t('chart.range')}
          perRow={3}
          options={RANGES}
          selected={chosen}
          nameOf={({ name }) => t(`chart.ranges.${name}`)}
          onSelect={setChosen}
        />
        {selected ? (
          <>
            <Row wrap>
              {figures.map(([label, value]) => (
                <Card key={label} accessible style={styles.figure}>
                  <Text variant="small" tone="second">
                    {label}
                  </Text>
                  <Text variant={isNarrow ? 'heading' : 'figure'}>{value}</Text>
                </Card>
              ))}
            </Row>
            <FeverChart
              spec={spec}
              summary={t('chart.summary', { range, contents })}
              selected={selected}
              onSelect={({ id }) => setSelectedId(id)}
            />
            <EntryStepper
              child={child}
              entries={entries}
              selected={selected}
              onSelect={({ id }) => setSelectedId(id)}
              between={reportButton}
            />
          </>
        ) : (
          <EmptyState icon="chart" title={t('reading.none')} body={t('chart.emptyBody', { range })}>
            <Button
              icon="thermometer"
              label={t('reading.log')}
              onPress={() => navigation.navigate('LogTemperature', { childId: child.id })}
            />
            {reportButton}
          </EmptyState>
        )}
      </ScrollArea>
    </Screen>
  );
});

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '22%', gap: 0, paddingVertical: SPACE.s, paddingHorizontal: SPACE.m },
});
