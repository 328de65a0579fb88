import { StyleSheet } from 'react-native';

import { SPACE } from '../theme/tokens';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Layout';
import { Text } from './Text';

export interface CentredMessageProps {
  icon: IconName;
  colour?: string;
  title: string;
  body?: string;
}

export function CentredMessage({ icon, colour, title, body }: CentredMessageProps) {
  return (
    <Stack gap="s" style={styles.message}>
      <IconTile icon={icon} colour={colour} size={56} />
      <Text variant="subheading" role="heading" centred>
        {title}
      </Text>
      <Text tone="second" centred>
        {body}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ message: { alignItems: 'center', marginBottom: SPACE.m } });
