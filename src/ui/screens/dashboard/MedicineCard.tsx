import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import {
  lastDoseNeedsAdvice,
  repeatOf,
  statusOf,
  type ChildOverview,
} from '../../../domain/children/overview';
import { suggestAmount } from '../../../domain/dosing/amount';
import type { DoseStatus } from '../../../domain/dosing/doseStatus';
import { isShared } from '../../../domain/family/family';
import { DOSE_LIMITS } from '../../../domain/limits';
import type { Instant, Medicine } from '../../../domain/records';
import { minutesUntil } from '../../../domain/time';
import { amountWithStrength, medicineName, medicineWord, mgOfCap, mgText } from '../../../i18n/dosePhrases';
import { otherAuthor, restrictionReason, statusHeadline, waitText } from '../../../i18n/limitPhrases';
import { clockTime, duration, when } from '../../../i18n/timePhrases';
import type { Words } from '../../../i18n/words';
import { BlindSpotHint } from '../../components/BlindSpotHint';
import { useCaregiver, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { Card } from '../../primitives/Card';
import type { IconName } from '../../primitives/Icon';
import { IconButton } from '../../primitives/IconTile';
import { Row, Stack } from '../../primitives/Layout';
import { Hint } from '../../primitives/Notice';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Ring } from '../../primitives/Ring';
import { Text } from '../../primitives/Text';
import { bright, withOpacity, type Palette } from '../../theme/palette';
import { usePalette } from '../../theme/theme';
import { useIsNarrow } from '../../theme/useIsNarrow';

interface MedicineCardProps {
  overview: ChildOverview;
  medicine: Medicine;
}

function lookOf(
  { medicine, restriction, wait }: DoseStatus,
  palette: Palette,
): { icon: IconName; colour: string } {
  if (restriction?.kind === 'avoid') return { icon: 'avoid', colour: palette.error };
  if (restriction) return { icon: 'doctor', colour: palette.warning };
  if (wait && wait.heldBy !== 'gap') return { icon: 'cap', colour: palette.warning };
  return { icon: wait ? 'wait' : 'check', colour: palette.medicine[medicine] };
}

function waitedShare({ wait, lastDose }: DoseStatus, now: Instant): number {
  return wait && lastDose ? Math.max(0, (now - lastDose.givenAt) / (wait.until - lastDose.givenAt)) : 1;
}

function explanation(words: Words, overview: ChildOverview, status: DoseStatus, now: Instant): string {
  const { t } = words;
  const { medicine, restriction, wait, suggestion } = status;
  if (restriction) {
    const reason = restrictionReason(words, restriction);
    if (!wait) return reason;
    return `${reason}\n${t('status.notBefore', { wait: duration(words, minutesUntil(wait.until, now)), time: clockTime(words, wait.until, now) })}`;
  }
  if (wait) return waitText(words, wait, medicine, now);
  if (!suggestion) return t('status.followPack');
  const bottle = repeatOf(overview, status, now).strength;
  const amount = bottle && suggestAmount(suggestion, bottle);
  return t(suggestion.limitedByDailyCap ? 'status.upToWhatIsLeft' : 'status.upTo', {
    amount: bottle && amount ? amountWithStrength(words, amount, bottle) : mgText(words, suggestion.highMg),
  });
}

export function MedicineCard({ overview, medicine }: MedicineCardProps) {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const navigation = useNavigation();
  const me = useCaregiver();
  const isNarrow = useIsNarrow();
  const now = useNow();
  const { child } = overview;
  const status = statusOf(overview, medicine, words.region, now);
  const { allowed, lastDose, last24h } = status;
  // Where a doctor should decide, an empty bar would read as an allowance.
  const caps = status.restriction && last24h.count === 0 ? null : status.caps;
  const own = palette.medicine[medicine];
  const { icon, colour } = lookOf(status, palette);
  const isHeld = colour !== own;
  const who = lastDose && otherAuthor(words, lastDose, child, me);

  return (
    <Card
      testID={`medicine-card-${medicine}`}
      style={[styles.card, (allowed || isHeld) && { borderColor: withOpacity(bright(colour), 0.55) }]}
    >
      <Row gap={isNarrow ? 's' : 'm'}>
        <Ring share={waitedShare(status, now)} colour={colour} icon={icon} solid={allowed} />
        <Stack fill>
          <Row>
            <Stack fill>
              <Text variant="caps" colour={own} role="heading" style={isNarrow && styles.tightName}>
                {medicineName(words, medicine)}
              </Text>
              <Text
                variant={status.restriction || isNarrow ? 'heading' : 'figure'}
                colour={isHeld ? colour : undefined}
              >
                {statusHeadline(words, status, now)}
              </Text>
            </Stack>
            <IconButton
              icon="add"
              colour={own}
              label={t('status.log', { medicine: medicineWord(words, medicine), name: child.name })}
              onPress={() => navigation.navigate('LogMedicine', { childId: child.id, medicine })}
            />
          </Row>
          <Text variant="small" tone="second">
            {explanation(words, overview, status, now)}
          </Text>
        </Stack>
      </Row>
      <BlindSpotHint child={child} />
      {caps && (
        <ProgressBar
          label={t('dose.givenInDay')}
          share={last24h.mg / caps.dayMg}
          colour={last24h.mg > caps.dayMg ? palette.error : icon === 'cap' ? colour : own}
        />
      )}
      <Stack gap="xs">
        <Row spread>
          <Text variant="small" tone="second">
            <Text variant="smallStrong">
              {t('status.count', { given: last24h.count, most: DOSE_LIMITS[medicine].dailyDoses.count })}
            </Text>
            {` ${t('status.inDay')}`}
          </Text>
          {caps && (
            <Text variant="small" tone="second">
              {mgOfCap(words, last24h.mg, caps.dayMg)}
            </Text>
          )}
        </Row>
        <Text variant="small" tone="second">
          {lastDose
            ? t(who ? 'status.lastBy' : 'status.last', {
                mg: mgText(words, lastDose.mg),
                when: when(words, lastDose.givenAt, now),
                who: who ?? '',
              })
            : t('status.noDose')}
          {lastDose && lastDose.syncState !== 'synced' && isShared(child, me) && (
            <Text variant="smallStrong" tone="warning">{` · ${t('sync.notSentYet')}`}</Text>
          )}
        </Text>
        {lastDoseNeedsAdvice(overview, status, words.region, now) && (
          <Hint icon="alert" tone="error">
            {t('status.lastOutsideLimits')}
          </Hint>
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 14 }, tightName: { letterSpacing: 0 } });
