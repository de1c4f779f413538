import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import TabBar from '../components/app/TabBar';
import { translate } from '../locales/translate';
import HomeScreen from '../screens/HomeScreen';
import { createDeferredScreen } from './deferredScreens';
import { TAB_ROUTES } from './routes';

const Tabs = createBottomTabNavigator();

const tabScreens = Object.keys(TAB_ROUTES).map((name) => (
  <Tabs.Screen key={name} name={name} component={name === 'Home' ? HomeScreen : createDeferredScreen(name)} />
));

function renderTabBar({ state, navigation }) {
  const tabs = state.routes.map(({ name }, index) => ({
    testID: `tab-${name.toLowerCase()}`,
    label: translate(`tabs.${name.toLowerCase()}`),
    icon: TAB_ROUTES[name].icon,
    isSelected: index === state.index,
    onPress: () => navigation.navigate(name),
  }));
  return <TabBar tabs={tabs} />;
}

export default function TabNavigator() {
  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {tabScreens}
    </Tabs.Navigator>
  );
}
