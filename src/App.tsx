import { QueryClientProvider, useQuery, type QueryClient } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider, useTranslation } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { openServices, type Services } from './data/openServices';
import { createWords } from './i18n/words';
import { ClockWatch } from './ui/components/ClockWatch';
import { Themed } from './ui/components/Themed';
import { HostContext, ServicesContext, useServices, useSetting, type Host } from './ui/hooks/appContext';
import { createQueryClient, overviewsQuery } from './ui/hooks/queries';
import { RootNavigator } from './ui/navigation/RootNavigator';
import { DialogHost } from './ui/primitives/Dialog';
import { CannotOpenScreen } from './ui/screens/welcome/CannotOpenScreen';
import { FONT_FILES } from './ui/theme/tokens';

type Start = { services: Services; queryClient: QueryClient } | { error: unknown };

function Opened() {
  const {
    data: hasChildren,
    error,
    refetch,
  } = useQuery({ ...overviewsQuery(useServices()), select: (overviews) => overviews.length > 0 });
  return (
    <Themed theme={useSetting('theme')}>
      {hasChildren === undefined ? (
        <CannotOpenScreen error={error} onRetry={() => void refetch()} />
      ) : (
        <RootNavigator hasChildren={hasChildren} />
      )}
      <DialogHost />
      <ClockWatch />
    </Themed>
  );
}

/** The one factory that every entry file calls. `services` works with no screen, as the assistant needs. */
export function createApp(host: Host) {
  const words = createWords(host.device.locale);

  let opening: Promise<Services> | null = null;
  const services = () =>
    (opening ??= openServices(host.device, words).catch((error) => {
      opening = null;
      throw error;
    }));

  async function start(): Promise<Start> {
    // If the fonts fail, the phone's own stand in.
    const fonts = Promise.allSettled([loadAsync(FONT_FILES)]);
    try {
      return { services: await services(), queryClient: await createQueryClient(await services()) };
    } catch (error) {
      return { error };
    } finally {
      await fonts;
    }
  }

  function Gate() {
    const [started, setStarted] = useState<Start>();
    useEffect(() => {
      if (started) SplashScreen.hide();
      else void start().then(setStarted);
    }, [started]);

    if (!started || 'error' in started) {
      return (
        <Themed theme="system">
          {started && <CannotOpenScreen error={started.error} onRetry={() => setStarted(undefined)} />}
        </Themed>
      );
    }
    return (
      <ServicesContext value={started.services}>
        <QueryClientProvider client={started.queryClient}>
          <Opened />
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  /** Every screen shares this one subscription to the translations, which is too heavy for each row to hold. */
  function HostProvider({ children }: { children: ReactNode }) {
    const { t } = useTranslation();
    const translated = useMemo(() => ({ ...host, words: { ...words, t } }), [t]);
    return <HostContext value={translated}>{children}</HostContext>;
  }

  function App() {
    return (
      <I18nextProvider i18n={words.i18n}>
        <HostProvider>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <Gate />
          </SafeAreaProvider>
        </HostProvider>
      </I18nextProvider>
    );
  }

  void SplashScreen.preventAutoHideAsync();
  return { App, services };
}
