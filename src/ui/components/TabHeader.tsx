import type { Child } from '../../domain/records';
import { cardSurface } from '../primitives/Card';
import { Icon } from '../primitives/Icon';
import { Row } from '../primitives/Layout';
import { Text } from '../primitives/Text';
import { themedStyles, usePalette } from '../theme/theme';
import { RADIUS, SPACE, TOUCH_TARGET } from '../theme/tokens';
import { ChildSwitcher } from './ChildSwitcher';

export function TabHeader({ title, child }: { title: string; child?: Child }) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Row gap="l" style={styles.header}>
      <Text variant="title" role="heading" style={styles.title}>
        {title}
      </Text>
      {child && (
        <ChildSwitcher summary={child.name} style={styles.switcher}>
          <Text variant="strong" colour={palette.children[child.colour]} numberOfLines={1}>
            {child.name}
          </Text>
          <Icon name="down" colour={palette.second} size={16} />
        </ChildSwitcher>
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  header: { minHeight: TOUCH_TARGET, justifyContent: 'space-between' },
  title: { flexShrink: 0 },
  switcher: {
    ...cardSurface(palette),
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.control,
  },
}));
