import { drawPlant } from '@plumlet/core/garden/drawPlant';
import { GARDEN_STAGES, type GardenStage } from '@plumlet/core/garden/gardenOn';
import type { Plant } from '@plumlet/core/garden/plantOn';
import { BLOSSOMS, PLANTS } from '@plumlet/core/garden/plants';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { SceneLayer } from './SceneLayer';

/** Waits for the screen's transition to end. */
const DELAY_MS = 700;
const LEAST_MS = 900;
const MS_PER_STAGE = 800;

/** Each stage begins about as large as the one before it. */
const FIRST_SCALES: Record<GardenStage, number> = {
  soil: 0.3,
  shoots: 0.15,
  leaves: 0.45,
  bloom: 0.8,
  fruit: 1,
};

/** Passes through every stage up to the plant's own, unless the system reduces motion. */
export function GrowingPlant({ plant }: { plant: Plant }) {
  const isMotionReduced = useReducedMotion();
  return isMotionReduced ? <SceneLayer markup={drawPlant(plant)} /> : <Stages plant={plant} />;
}

function Stages({ plant }: { plant: Plant }) {
  const last = GARDEN_STAGES.indexOf(plant.stage);
  // Seeds have no stage before them, so they begin on a bare mound.
  const growth = useSharedValue(last === 0 ? -1 : 0);
  useEffect(() => {
    const timing = { duration: LEAST_MS + last * MS_PER_STAGE, easing: Easing.inOut(Easing.sin) };
    growth.set(withDelay(DELAY_MS, withTiming(last, timing)));
  }, [growth, last]);

  return (
    <>
      {GARDEN_STAGES.slice(0, last).map((stage) => (
        <StageLayer key={stage} stage={stage} markup={PLANTS[stage]} growth={growth} />
      ))}
      <StageLayer stage={plant.stage} markup={drawPlant(plant)} growth={growth} />
      {plant.stage === 'fruit' && <FallingBlossoms growth={growth} />}
    </>
  );
}

interface LayerProps {
  /** A position in `GARDEN_STAGES`, with a fraction between two of them. */
  growth: SharedValue<number>;
}

function StageLayer({
  stage,
  markup,
  growth,
}: LayerProps & { stage: GardenStage; markup: string }) {
  const position = GARDEN_STAGES.indexOf(stage);
  const firstScale = FIRST_SCALES[stage];
  const growing = useAnimatedStyle(() => {
    const since = growth.get() - position;
    return {
      opacity: interpolate(since, [-1, -0.7, 0.3, 0.6], [0, 1, 1, 0], 'clamp'),
      transform: [{ scale: interpolate(since, [-1, 0], [firstScale, 1], 'clamp') }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.rooted, growing]}>
      <SceneLayer markup={markup} />
    </Animated.View>
  );
}

const BLOOM = GARDEN_STAGES.indexOf('bloom');

function FallingBlossoms({ growth }: LayerProps) {
  const falling = useAnimatedStyle(() => {
    const since = growth.get() - BLOOM;
    return {
      opacity: interpolate(since, [0, 0.1, 0.85, 1], [0, 1, 1, 0], 'clamp'),
      transform: [{ translateY: interpolate(since, [0, 1], [0, 84], 'clamp') }],
    };
  });
  return (
    <Animated.View style={[StyleSheet.absoluteFill, falling]}>
      <SceneLayer markup={BLOSSOMS} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ rooted: { transformOrigin: '50% 86%' } });
