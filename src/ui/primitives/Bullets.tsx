import { StyleSheet } from 'react-native';

import { Row, Stack } from './Layout';
import { Text, type Tone } from './Text';

export function Bullets({ items, tone }: { items: string[]; tone: Tone }) {
  return (
    <Stack gap="s" role="list">
      {items.map((item) => (
        <Row key={item} role="listitem" style={styles.item}>
          <Text variant="strong" tone={tone} aria-hidden style={styles.bullet}>
            •
          </Text>
          <Text>{item}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ item: { alignItems: 'flex-start' }, bullet: { flexShrink: 0 } });
