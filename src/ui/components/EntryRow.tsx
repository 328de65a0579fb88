import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { canChange, isShared } from '../../domain/family/family';
import { isDose, type Child, type LogEntry } from '../../domain/records';
import { severityOf } from '../../domain/temperature/severity';
import { doseTitle, givenAmount } from '../../i18n/dosePhrases';
import { otherAuthor } from '../../i18n/limitPhrases';
import { readingTitle } from '../../i18n/temperaturePhrases';
import { dotted } from '../../i18n/words';
import { useCaregiver, useSetting, useWords } from '../hooks/appContext';
import { useDialogs } from '../hooks/useDialogs';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Layout';
import { ListRow } from '../primitives/ListRow';
import { Hint } from '../primitives/Notice';
import { Text } from '../primitives/Text';
import { usePalette } from '../theme/theme';

interface EntryRowProps {
  entry: LogEntry;
  child: Child;
  time: string;
}

/** A reading or a dose. A tap edits it, or shows it in full if it is another caregiver's. */
export function EntryRow({ entry, child, time }: EntryRowProps) {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const navigation = useNavigation();
  const unit = useSetting('unit');
  const me = useCaregiver();
  const { tell } = useDialogs();

  const { title, how, colour, overrideReason } = isDose(entry)
    ? {
        title: doseTitle(words, entry),
        how: givenAmount(words, entry),
        colour: palette.medicine[entry.medicine],
        overrideReason: entry.overrideReason,
      }
    : {
        title: readingTitle(words, entry, unit),
        how: t(`method.${entry.method}`),
        colour: palette.severityText[severityOf(entry.valueC)],
        overrideReason: null,
      };
  const icon = isDose(entry) ? 'pill' : 'thermometer';
  const author = otherAuthor(words, entry, child, me);
  const override = overrideReason && t('history.overrideReason', { reason: overrideReason });
  const notSent = entry.syncState === 'conflict' && isShared(child, me) && t('sync.notSent');

  function open() {
    if (!canChange(entry, child, me)) {
      const paragraphs = [
        dotted(time, how),
        override,
        entry.note,
        t('history.readOnly', { who: author ?? '' }),
      ];
      void tell({ title, body: paragraphs.filter(Boolean).join('\n\n'), icon, tone: 'accent' });
    } else if (isDose(entry)) navigation.navigate('LogMedicine', { childId: child.id, dose: entry });
    else navigation.navigate('LogTemperature', { childId: child.id, reading: entry });
  }

  const when = (
    <Text variant="small" tone="second">
      {time}
    </Text>
  );
  const aside = entry.note ? (
    <Row gap="xs">
      <View testID="note-icon" role="img" aria-label={t('history.hasNote')}>
        <Icon name="note" colour={palette.second} size={16} />
      </View>
      {when}
    </Row>
  ) : (
    when
  );
  const label = dotted(title, how, author, time, override, notSent, entry.note && t('history.hasNote'));
  return (
    <ListRow
      icon={icon}
      colour={colour}
      title={title}
      detail={dotted(how, author)}
      label={label}
      aside={aside}
      trailing={false}
      onPress={open}
    >
      {!!overrideReason && (
        <Text variant="small" tone="warning" numberOfLines={1}>
          {dotted(t('history.override'), overrideReason)}
        </Text>
      )}
      {notSent && (
        <Hint icon="cloudAlert" tone="warning">
          {notSent}
        </Hint>
      )}
    </ListRow>
  );
}
