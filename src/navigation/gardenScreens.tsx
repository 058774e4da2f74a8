import { MemoryEditorScreen } from '../screens/editor/MemoryEditorScreen';
import { FamilyScreen } from '../screens/family/FamilyScreen';
import { MemoryScreen } from '../screens/memories/MemoryScreen';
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

    {/* Baby logs */}

    {/* Settings */}

    {/* Family */}
    <Stack.Screen name="Family" component={FamilyScreen} />
  </>
);
