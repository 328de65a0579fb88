import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { isDose, timeOf, type Child, type LogEntry } from '../../../domain/records';
import { doseTitle } from '../../../i18n/dosePhrases';
import { readingTitle } from '../../../i18n/temperaturePhrases';
import { dotted } from '../../../i18n/words';
import { EntryRow } from '../../components/EntryRow';
import { useSetting, useWords } from '../../hooks/appContext';
import { IconButton } from '../../primitives/IconTile';
import { Row, Stack } from '../../primitives/Layout';

interface EntryStepperProps {
  child: Child;
  /** Oldest first. */
  entries: LogEntry[];
  selected: LogEntry;
  onSelect(entry: LogEntry): void;
  /** Fills the room between the two arrows. */
  between: ReactNode;
}

/** The selected point's details, and a way through the points that needs neither aim nor sight. */
export function EntryStepper({ child, entries, selected, onSelect, between }: EntryStepperProps) {
  const words = useWords();
  const { t, format } = words;
  const unit = useSetting('unit');
  const index = entries.indexOf(selected);
  const timeText = (entry: LogEntry) => `${format.weekday(timeOf(entry))} ${format.time(timeOf(entry))}`;

  function step(by: 1 | -1) {
    const entry = entries[index + by];
    if (!entry) return;
    onSelect(entry);
    AccessibilityInfo.announceForAccessibility(
      dotted(isDose(entry) ? doseTitle(words, entry) : readingTitle(words, entry, unit), timeText(entry)),
    );
  }

  return (
    <>
      <View testID="chart-selection" role="status">
        <EntryRow entry={selected} child={child} time={timeText(selected)} />
      </View>
      <Row>
        <IconButton icon="back" label={t('chart.previous')} disabled={index === 0} onPress={() => step(-1)} />
        <Stack fill>{between}</Stack>
        <IconButton
          icon="forward"
          label={t('chart.next')}
          disabled={index === entries.length - 1}
          onPress={() => step(1)}
        />
      </Row>
    </>
  );
}
