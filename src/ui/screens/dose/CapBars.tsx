import { DOSE_LIMITS } from '../../../domain/limits';
import { mgOfCap, mgText } from '../../../i18n/dosePhrases';
import { useWords } from '../../hooks/appContext';
import { Row, Stack } from '../../primitives/Layout';
import { ProgressBar } from '../../primitives/ProgressBar';
import { Text } from '../../primitives/Text';
import { usePalette } from '../../theme/theme';
import { blockTone } from './DoseBlock';
import type { DoseForm } from './useDoseForm';

interface CapBarProps {
  label: string;
  mg: number;
  addedMg?: number;
  capMg: number;
  colour: string;
}

function CapBar({ label, mg, addedMg = 0, capMg, colour }: CapBarProps) {
  return (
    <Stack gap="xs">
      <Row spread>
        <Text variant="small" tone="second">
          {label}
        </Text>
        <Text variant="small" tone="second">
          {mgOfCap(useWords(), mg, capMg)}
        </Text>
      </Row>
      <ProgressBar label={label} colour={colour} share={mg / capMg} added={addedMg / capMg} />
    </Stack>
  );
}

/** What has been given stands apart from what this dose would add. */
export function CapBars({ form: { status, check, mg } }: { form: DoseForm }) {
  const words = useWords();
  const { t } = words;
  const palette = usePalette();
  const { caps, medicine } = status;
  // Where a doctor should decide, a bar with room in it would read as advice.
  if (!caps || status.restriction) return null;

  const { fullestDay } = check;
  const over = palette[blockTone(check)];
  const isDayOver = check.breaches.some(({ kind }) => kind === 'dayMg' || kind === 'dayCount');
  const doses = t('status.count', { given: fullestDay.count, most: DOSE_LIMITS[medicine].dailyDoses.count });
  return (
    <>
      <CapBar
        label={t('dose.thisDose')}
        mg={mg}
        capMg={caps.doseMg}
        colour={mg > caps.doseMg ? over : palette.medicine[medicine]}
      />
      <CapBar
        label={t('dose.givenInDay')}
        mg={fullestDay.mg - mg}
        addedMg={mg}
        capMg={caps.dayMg}
        colour={isDayOver ? over : palette.medicine[medicine]}
      />
      <Text variant="small" colour={isDayOver ? over : palette.second}>
        {t('dose.withThisDose', { totals: mg ? `${mgText(words, fullestDay.mg)}, ${doses}` : doses })}
      </Text>
    </>
  );
}
