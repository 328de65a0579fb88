import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { MEDICINES } from '../../../domain/records';
import { forSelectedChild } from '../../components/childScreens';
import { Screen } from '../../components/Screen';
import { WeightPrompt } from '../../components/WeightPrompt';
import { useWords } from '../../hooks/appContext';
import { Button } from '../../primitives/Button';
import { Row } from '../../primitives/Layout';
import { ScrollArea, useScroller } from '../../primitives/ScrollArea';
import { DashboardHeader } from './DashboardHeader';
import { FeverCard } from './FeverCard';
import { HealthBanners } from './HealthBanners';
import { MedicineCard } from './MedicineCard';
import { RecordBanners } from './RecordBanners';

/** A banner that an entry has just raised, or another child's, must not lie above the scrolled view. */
function BannersFirst() {
  const scroller = useScroller();
  useFocusEffect(useCallback(() => scroller?.toTop(), [scroller]));
  return null;
}

export const DashboardScreen = forSelectedChild(function Dashboard({ overview }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { child } = overview;
  const actions = (
    <Row wrap gap="m">
      <Button
        grow
        kind="secondary"
        icon="thermometer"
        label={t('reading.log')}
        onPress={() => navigation.navigate('LogTemperature', { childId: child.id })}
      />
      <Button
        grow
        icon="pill"
        label={t('dose.log')}
        onPress={() => navigation.navigate('LogMedicine', { childId: child.id })}
      />
    </Row>
  );
  return (
    <Screen aboveTabs header={<DashboardHeader child={child} />} footer={actions}>
      <ScrollArea>
        <BannersFirst key={child.id} />
        <HealthBanners overview={overview} />
        <RecordBanners overview={overview} />
        <FeverCard readings={overview.readings} />
        {MEDICINES.map((medicine) => (
          <MedicineCard key={medicine} overview={overview} medicine={medicine} />
        ))}
        <WeightPrompt child={child} />
      </ScrollArea>
    </Screen>
  );
});
