import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { statusOf, urgentAdviceFor, type ChildOverview } from '../../domain/children/overview';
import { newest } from '../../domain/order';
import { MEDICINES, timeOf } from '../../domain/records';
import { isStale, severityOf } from '../../domain/temperature/severity';
import { medicineWord } from '../../i18n/dosePhrases';
import { statusHeadline } from '../../i18n/limitPhrases';
import { adviceText, readingTitle } from '../../i18n/temperaturePhrases';
import { ago } from '../../i18n/timePhrases';
import { capitalised, dotted } from '../../i18n/words';
import { useSetting, useWords } from '../hooks/appContext';
import { useOverviews, useSelectedOverview } from '../hooks/queries';
import { useNow } from '../hooks/useNow';
import { useTask } from '../hooks/useTask';
import { Button } from '../primitives/Button';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Layout';
import { ListRow } from '../primitives/ListRow';
import { Sheet } from '../primitives/Sheet';
import { Text } from '../primitives/Text';
import { Touch } from '../primitives/Touch';
import { usePalette } from '../theme/theme';
import { BlindSpotHint } from './BlindSpotHint';
import { ChildAvatar } from './ChildAvatar';

interface ChildRowProps {
  overview: ChildOverview;
  selected: boolean;
  onPress(): void;
}

function ChildRow({ overview, selected, onPress }: ChildRowProps) {
  const words = useWords();
  const palette = usePalette();
  const unit = useSetting('unit');
  const now = useNow();
  const { child } = overview;
  const reading = newest(overview.readings, timeOf);
  const urgent = urgentAdviceFor(overview, now);
  const lines = [
    ...(urgent ? [{ text: adviceText(words, urgent.kind, unit).title, colour: palette.error }] : []),
    {
      text: reading
        ? dotted(readingTitle(words, reading, unit), ago(words, reading.takenAt, now))
        : words.t('reading.none'),
      colour:
        reading && !isStale(reading, now) ? palette.severityText[severityOf(reading.valueC)] : palette.second,
    },
    ...MEDICINES.map((medicine) => {
      const status = statusOf(overview, medicine, words.region, now);
      const names = {
        medicine: capitalised(medicineWord(words, medicine)),
        status: statusHeadline(words, status, now),
      };
      return {
        text: words.t(status.wait && !status.restriction ? 'status.medicineIn' : 'status.medicineIs', names),
        colour: status.allowed ? palette.medicine[medicine] : palette.second,
      };
    }),
  ];
  return (
    <ListRow
      title={child.name}
      label={[child.name, ...lines.map(({ text }) => text)].join(', ')}
      leading={<ChildAvatar child={child} />}
      trailing={selected && <Icon name="check" colour={palette.accent} />}
      onPress={onPress}
    >
      {lines.map(({ text, colour }) => (
        <Text key={text} variant="small" colour={colour}>
          {text}
        </Text>
      ))}
      <BlindSpotHint child={child} />
    </ListRow>
  );
}

function ChildrenSheet({ onClose }: { onClose(): void }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const selected = useSelectedOverview();
  const { changeSettings } = useTask();
  const closeAnd = (action: () => unknown) => () => {
    action();
    onClose();
  };
  return (
    <Sheet title={t('child.switchTitle')} onClose={onClose}>
      {useOverviews().map((overview) => (
        <ChildRow
          key={overview.child.id}
          overview={overview}
          selected={overview === selected}
          onPress={closeAnd(() => changeSettings({ selectedChildId: overview.child.id }))}
        />
      ))}
      <Row wrap>
        {selected && (
          <Button
            grow
            kind="secondary"
            icon="person"
            label={t('child.openProfile', { name: selected.child.name })}
            onPress={closeAnd(() => navigation.navigate('Profile', { childId: selected.child.id }))}
          />
        )}
        <Button
          grow
          kind="secondary"
          icon="add"
          label={t('child.add')}
          onPress={closeAnd(() => navigation.navigate('AddChild'))}
        />
      </Row>
    </Sheet>
  );
}

interface ChildSwitcherProps {
  /** What the button shows, in words. */
  summary: string;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChildSwitcher({ summary, style, children }: ChildSwitcherProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        label={useWords().t('child.switchLabel', { summary })}
        onPress={() => setOpen(true)}
        style={style}
      >
        {children}
      </Touch>
      {open && <ChildrenSheet onClose={() => setOpen(false)} />}
    </>
  );
}
