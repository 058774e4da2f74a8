import { CycleScreen } from '../screens/cycle/CycleScreen';
import { WeightScreen } from '../screens/pregnancy/WeightScreen';
import { Stack } from './stack';

/** What only the owner can open. A partner's app doesn't have these routes at all. */
export const ownerScreens = (
  <>
    <Stack.Screen name="Cycle" component={CycleScreen} />
    <Stack.Screen name="Weight" component={WeightScreen} />
  </>
);
