import { CareEditorScreen } from '../screens/baby/CareEditorScreen';
import { CareLogScreen } from '../screens/baby/CareLogScreen';
import { GrowthEditorScreen } from '../screens/baby/GrowthEditorScreen';
import { GrowthLogScreen } from '../screens/baby/GrowthLogScreen';
import { BirthStoryEditorScreen } from '../screens/birth/BirthStoryEditorScreen';
import { BirthStoryScreen } from '../screens/birth/BirthStoryScreen';
import { MemoryEditorScreen } from '../screens/editor/MemoryEditorScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { MemoryScreen } from '../screens/memories/MemoryScreen';
import { ContractionTimerScreen } from '../screens/pregnancy/ContractionTimerScreen';
import { KickCounterScreen } from '../screens/pregnancy/KickCounterScreen';
import { PregnancyWeekScreen } from '../screens/pregnancy/PregnancyWeekScreen';
import { NameAndDatesScreen } from '../screens/stages/NameAndDatesScreen';
import { Stack } from './stack';
import { TabNavigator } from './TabNavigator';

/** What a member of a family can open. */
export const gardenScreens = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />

    {/* Writing */}
    <Stack.Screen name="MemoryEditor" component={MemoryEditorScreen} />

    {/* Reading */}
    <Stack.Screen name="Memory" component={MemoryScreen} />

    {/* The book */}

    {/* Cycle and pregnancy */}
    <Stack.Screen name="PregnancyWeek" component={PregnancyWeekScreen} />
    <Stack.Screen name="KickCounter" component={KickCounterScreen} />
    <Stack.Screen name="ContractionTimer" component={ContractionTimerScreen} />
    <Stack.Screen name="BirthStory" component={BirthStoryScreen} />
    <Stack.Screen name="BirthStoryEditor" component={BirthStoryEditorScreen} />
    <Stack.Screen name="NameAndDates" component={NameAndDatesScreen} />

    {/* Baby logs */}
    <Stack.Screen name="CareLog" component={CareLogScreen} />
    <Stack.Screen name="CareEditor" component={CareEditorScreen} />
    <Stack.Screen name="GrowthLog" component={GrowthLogScreen} />
    <Stack.Screen name="GrowthEditor" component={GrowthEditorScreen} />

    {/* Settings */}

    {/* Family */}
    <Stack.Screen name="Family" component={FamilyScreen} />
  </>
);
