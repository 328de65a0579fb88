import { StyleSheet } from 'react-native';

import type { Family } from '../../../domain/family/family';
import { clockTime } from '../../../i18n/timePhrases';
import { useServices, useWords } from '../../hooks/appContext';
import { useNow } from '../../hooks/useNow';
import { useTask } from '../../hooks/useTask';
import { Button } from '../../primitives/Button';
import { Card } from '../../primitives/Card';
import { Row, Section } from '../../primitives/Layout';
import { Text } from '../../primitives/Text';

export function InviteCard({ family: { inviteCode, inviteExpiresAt } }: { family: Family }) {
  const words = useWords();
  const { t } = words;
  const { family, device } = useServices();
  const now = useNow();
  const { run, busy } = useTask();
  const code =
    inviteCode && now < inviteExpiresAt ? `${inviteCode.slice(0, 4)}-${inviteCode.slice(4)}` : null;
  return (
    <Section title={t('family.code')}>
      <Card>
        {code !== null && (
          <Text testID="invite-code" variant="title" centred selectable style={styles.code}>
            {code}
          </Text>
        )}
        <Text variant="small" tone="second" centred>
          {code
            ? t('family.codeValid', { time: clockTime(words, inviteExpiresAt, now) })
            : t('family.codeDead')}
        </Text>
        <Row wrap>
          <Button
            grow
            kind="secondary"
            icon="renew"
            label={t('family.newCode')}
            busy={busy}
            onPress={() => void run(family.renewInviteCode)}
          />
          {code !== null && (
            <Button
              grow
              icon="export"
              label={t('family.shareCode')}
              onPress={() => void run(() => device.shareMessage(t('family.invitation', { code })), 'file')}
            />
          )}
        </Row>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 3 } });
