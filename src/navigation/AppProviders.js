import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '../components/modals/toast';
import Splash from '../components/states/splash';
import DataProvider from '../hooks/DataProvider';
import { DeviceProvider } from '../hooks/useDevice';
import useLocale from '../hooks/useLocale';
import useToday from '../hooks/useToday';
import { ThemeProvider } from '../themes';
import { TranslationProvider } from '../translations';

const PreferredTranslationProvider = ({ children }) => {
  const { locale } = useLocale();
  const today = useToday();
  return (
    <TranslationProvider locale={locale} today={today}>
      {children}
    </TranslationProvider>
  );
};

/** Every context that a screen needs, apart from the navigator. */
const AppProviders = ({ device, transport, children }) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <DeviceProvider device={device}>
          <DataProvider transport={transport} fallback={<Splash />}>
            <PreferredTranslationProvider>{children}</PreferredTranslationProvider>
          </DataProvider>
        </DeviceProvider>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default AppProviders;
