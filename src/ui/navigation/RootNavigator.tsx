import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useSetting, useWords } from '../hooks/appContext';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { VoiceScreen } from '../screens/assistant/VoiceScreen';
import { AddChildScreen } from '../screens/child/AddChildScreen';
import { AvoidScreen } from '../screens/child/AvoidScreen';
import { EditChildScreen } from '../screens/child/EditChildScreen';
import { ProfileScreen } from '../screens/child/ProfileScreen';
import { WeightScreen } from '../screens/child/WeightScreen';
import { DataScreen } from '../screens/data/DataScreen';
import { ReportScreen } from '../screens/data/ReportScreen';
import { RestoreScreen } from '../screens/data/RestoreScreen';
import { LogMedicineScreen } from '../screens/dose/LogMedicineScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { CreateFamilyScreen, JoinFamilyScreen, RenameScreen } from '../screens/family/MembershipForms';
import { LogTemperatureScreen } from '../screens/reading/LogTemperatureScreen';
import { DisclaimerScreen } from '../screens/settings/DisclaimerScreen';
import { HelpScreen } from '../screens/settings/HelpScreen';
import { LimitsScreen } from '../screens/settings/LimitsScreen';
import { PreferencesScreen } from '../screens/settings/SettingsScreen';
import { FamilySetupScreen } from '../screens/welcome/FamilySetupScreen';
import { FirstChildScreen } from '../screens/welcome/FirstChildScreen';
import { StorageScreen } from '../screens/welcome/StorageScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { usePalette } from '../theme/theme';
import { LaunchTargets } from './LaunchTargets';
import type { RootStackParams } from './routes';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParams>();

function useStage(hasChildren: boolean) {
  const accepted = useSetting('disclaimerAcceptedAt') !== null;
  const storageChosen = useSetting('storageChosen');
  if (!accepted) return 'welcome';
  if (!storageChosen) return 'storage';
  return hasChildren ? 'main' : 'firstChild';
}

export function RootNavigator({ hasChildren }: { hasChildren: boolean }) {
  const { t } = useWords();
  const palette = usePalette();
  const stage = useStage(hasChildren);
  const navigation = useNavigationContainerRef<RootStackParams>();
  const [ready, setReady] = useState(false);
  const theme = {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: palette.page },
  };

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      documentTitle={{ formatter: () => t('app.name') }}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
        {stage === 'storage' && (
          <>
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="FamilySetup" component={FamilySetupScreen} />
          </>
        )}
        {stage === 'firstChild' && (
          <>
            <Stack.Screen name="FirstChild" component={FirstChildScreen} />
            <Stack.Screen name="Preferences" component={PreferencesScreen} />
          </>
        )}
        {stage === 'main' && (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            {/* Not native modals: on iOS the app's dialog could not open over one. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', animationDuration: 200 }}>
              <Stack.Screen name="LogMedicine" component={LogMedicineScreen} />
              <Stack.Screen name="LogTemperature" component={LogTemperatureScreen} />
            </Stack.Group>
            <Stack.Screen name="AddChild" component={AddChildScreen} />
            <Stack.Screen name="EditChild" component={EditChildScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            <Stack.Screen name="Weight" component={WeightScreen} />
            <Stack.Screen name="Avoid" component={AvoidScreen} />
            <Stack.Screen name="Report" component={ReportScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
          </>
        )}
        {/* The key closes these when the stage changes, as after a restore or an erase. */}
        <Stack.Group navigationKey={stage}>
          <Stack.Screen name="Family" component={FamilyScreen} />
          <Stack.Screen name="CreateFamily" component={CreateFamilyScreen} />
          <Stack.Screen name="JoinFamily" component={JoinFamilyScreen} />
          <Stack.Screen name="Rename" component={RenameScreen} />
          <Stack.Screen name="Data" component={DataScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Voice" component={VoiceScreen} />
          <Stack.Screen name="Assistant" component={AssistantScreen} />
          <Stack.Screen name="Limits" component={LimitsScreen} />
          <Stack.Screen name="Disclaimer" component={DisclaimerScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {ready && <LaunchTargets navigation={navigation} />}
    </NavigationContainer>
  );
}
