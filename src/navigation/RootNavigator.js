import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { StatusBar } from 'react-native';

import useSession from '../hooks/useSession';
import { useTheme } from '../themes';
import { getRoutes } from './routes';
import StackNavigator from './StackNavigator';
import useTraceLinks from './useTraceLinks';

const createNavigationTheme = ({ isDark, colors }) => ({
  ...DefaultTheme,
  dark: isDark,
  colors: { ...DefaultTheme.colors, background: colors.background },
});

const RootNavigator = () => {
  const theme = useTheme();
  const session = useSession();
  const navigation = useNavigationContainerRef();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  useTraceLinks(navigation, isReady);

  // Sign-in opens over the current stack, so an open form stays mounted. Its routes are
  // unregistered once the status is 'signedIn', which reveals that form again.
  useEffect(() => {
    if (isReady && session.status === 'expired') navigation.navigate('SignInEmail');
  }, [isReady, navigation, session.status]);

  return (
    // Another user or facility changes the key, which unmounts every open screen at once.
    <NavigationContainer
      key={`${session.userId}:${session.facility?.id}`}
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <StackNavigator routes={getRoutes(session)} />
    </NavigationContainer>
  );
};

export default RootNavigator;
