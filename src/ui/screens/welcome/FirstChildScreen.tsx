import { useNavigation } from '@react-navigation/native';

import { Screen } from '../../components/Screen';
import { useHost, useSetting } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { IconButton } from '../../primitives/IconTile';
import { Row, Section } from '../../primitives/Layout';
import { ScrollArea } from '../../primitives/ScrollArea';
import { Text } from '../../primitives/Text';
import { ChildFields } from '../child/ChildFields';
import { useChildForm } from '../child/useChildForm';
import { RestoreButton } from '../data/RestoreButton';

export function FirstChildScreen() {
  const { words, device } = useHost();
  const { t } = words;
  const navigation = useNavigation();
  const canJoin = useSetting('family') === null && device.openFamilyServer !== null;
  const form = useChildForm();
  const header = (
    <Row spread>
      <Text variant="title" role="heading">
        {t('child.add')}
      </Text>
      <IconButton
        icon="settings"
        label={t('tabs.Settings')}
        onPress={() => navigation.navigate('Preferences')}
      />
    </Row>
  );
  return (
    <Screen header={header} footer={<Button label={t('child.save')} onPress={form.save} />}>
      <ScrollArea>
        <Text tone="second">{t('child.firstIntro')}</Text>
        <ChildFields form={form} />
        <Section title={t('child.alreadyTracked')}>
          <Row wrap>
            {canJoin && (
              <Button
                grow
                kind="secondary"
                icon="people"
                label={t('family.join')}
                onPress={() => navigation.navigate('JoinFamily')}
              />
            )}
            <RestoreButton />
          </Row>
        </Section>
      </ScrollArea>
    </Screen>
  );
}
