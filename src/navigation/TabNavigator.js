import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { renderScreenContainer } from './ScreenContainer';
import TabBar from './tabBar';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (props) => <TabBar {...props} />;

/** `screens` maps each tab's route name to its component, in display order. */
const TabNavigator = ({ screens }) => (
  <Tabs.Navigator
    tabBar={renderTabBar}
    screenOptions={SCREEN_OPTIONS}
    screenLayout={renderScreenContainer}
  >
    {Object.entries(screens).map(([name, component]) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
