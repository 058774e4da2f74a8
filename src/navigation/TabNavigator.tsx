import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStackNavigator } from '@react-navigation/stack';

import { useJournal } from '../contexts/JournalContext';
import { GardenScreen } from '../screens/garden/GardenScreen';
import { LogScreen } from '../screens/log/LogScreen';
import { ChapterScreen } from '../screens/memories/ChapterScreen';
import { MemoriesScreen } from '../screens/memories/MemoriesScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TimelineScreen } from '../screens/timeline/TimelineScreen';
import type { MemoriesTabRoutes, TabRoutes } from './routes';
import { useStackOptions } from './stack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();
const MemoriesStack = createStackNavigator<MemoriesTabRoutes>();

export function TabNavigator() {
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={GardenScreen} />
      <Tabs.Screen name="Log" component={LogScreen} />
      <Tabs.Screen name="Timeline" component={TimelineScreen} />
      <Tabs.Screen name="Memories" component={MemoriesTab} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

function MemoriesTab() {
  return (
    <MemoriesStack.Navigator screenOptions={useStackOptions()}>
      <MemoriesStack.Screen name="Shelf" component={MemoriesScreen} />
      <MemoriesStack.Screen
        name="Chapter"
        navigationKey={useJournal().id}
        component={ChapterScreen}
      />
      <MemoriesStack.Screen name="Search" component={SearchScreen} />
    </MemoriesStack.Navigator>
  );
}
