import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { Settings } from '../../data/store/settings';
import { useHost } from '../hooks/appContext';
import { PALETTES } from '../theme/palette';
import { PaletteContext } from '../theme/theme';

export function Themed({ theme, children }: { theme: Settings['theme']; children: ReactNode }) {
  const phoneScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const palette = PALETTES[theme === 'system' ? phoneScheme : theme];
  const { device } = useHost();
  useEffect(() => {
    if (theme === 'system') return;
    device.setTheme(theme);
    return () => device.setTheme('system');
  }, [device, theme]);
  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
      <GestureHandlerRootView style={{ flex: 1, backgroundColor: palette.page }}>
        {children}
      </GestureHandlerRootView>
    </PaletteContext>
  );
}
