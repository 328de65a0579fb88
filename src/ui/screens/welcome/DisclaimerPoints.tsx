import { useWords } from '../../hooks/appContext';
import { ListRow } from '../../primitives/ListRow';
import { Text } from '../../primitives/Text';
import { usePalette } from '../../theme/theme';

const POINTS = [
  { point: 'clinician', icon: 'doctor', tone: 'accent' },
  { point: 'urgent', icon: 'urgent', tone: 'error' },
  { point: 'confirm', icon: 'people', tone: 'accent' },
  { point: 'label', icon: 'bottle', tone: 'accent' },
] as const;

export function DisclaimerPoints() {
  const { t } = useWords();
  const palette = usePalette();
  return (
    <>
      <Text variant="strong" centred>
        {t('disclaimer.intro')}
      </Text>
      {POINTS.map(({ point, icon, tone }) => (
        <ListRow
          key={point}
          icon={icon}
          colour={palette[tone]}
          title={t(`disclaimer.points.${point}.title`)}
          detail={t(`disclaimer.points.${point}.body`)}
        />
      ))}
    </>
  );
}
