import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, waitFor } from '@testing-library/react-native';

import useSession from '../../src/hooks/useSession';
import AppProviders from '../../src/navigation/AppProviders';
import { createEnvironment } from './environment';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = { headerShown: false, animation: 'none' };

const PreviousScreen = () => null;

/** As in the app, no screen is mounted until the signed-in user has loaded. */
const SessionGate = ({ children }) => (useSession().isLoading ? null : children);

/**
 * Renders one screen inside the app's providers, on top of a blank route named 'Previous'.
 * Navigation to any other route is recorded in `navigations` as `{ name, params }`.
 * `routes` adds real routes; the other options are those of `createEnvironment`.
 */
export const renderScreen = async (
  Component,
  { name = 'Tested', params, routes = [], ...options } = {},
) => {
  const { device, backend } = await createEnvironment(options);
  const navigation = createNavigationContainerRef();
  const navigations = [];

  const view = render(
    <AppProviders device={device} transport={backend.transport}>
      <SessionGate>
        <NavigationContainer
          ref={navigation}
          initialState={{ routes: [{ name: 'Previous' }, { name, params }] }}
          onUnhandledAction={({ payload }) =>
            navigations.push({ name: payload?.name, params: payload?.params })
          }
        >
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            <Stack.Screen name='Previous' component={PreviousScreen} />
            <Stack.Screen name={name} component={Component} />
            {routes
              .filter((route) => route.name !== name)
              .map((route) => (
                <Stack.Screen key={route.name} name={route.name} component={route.component} />
              ))}
          </Stack.Navigator>
        </NavigationContainer>
      </SessionGate>
    </AppProviders>,
  );
  await act(async () => {});
  await waitFor(() => expect(navigation.isReady()).toBe(true));

  return { ...view, device, backend, navigation, navigations };
};
