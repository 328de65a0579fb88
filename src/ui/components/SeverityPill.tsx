import type { Severity } from '../../domain/temperature/severity';
import { useWords } from '../hooks/appContext';
import { Pill } from '../primitives/Pill';
import { usePalette } from '../theme/theme';

export function SeverityPill({ severity, stale }: { severity: Severity; stale?: boolean }) {
  const { t } = useWords();
  const palette = usePalette();
  const word = t(`severity.${severity}`);
  if (stale)
    return (
      <Pill
        text={t('reading.was', { severity: word.toLowerCase() })}
        colour={palette.second}
        dot={palette.outline}
      />
    );
  return <Pill text={word} colour={palette.severityText[severity]} dot={palette.severityFill[severity]} />;
}
