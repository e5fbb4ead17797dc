import { createStackNavigator } from '@react-navigation/stack';

import { renderScreenContainer } from './ScreenContainer';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/** `routes` is a list of `{ name, component, options }`. The first is the initial route. */
const StackNavigator = ({ routes }) => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderScreenContainer}>
    {routes.map((route) => (
      <Stack.Screen key={route.name} {...route} />
    ))}
  </Stack.Navigator>
);

export default StackNavigator;
