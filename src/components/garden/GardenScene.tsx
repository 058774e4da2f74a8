import type { Journal } from '@plumlet/core/family/journals';
import { describePlant, drawPlant } from '@plumlet/core/garden/drawPlant';
import { layoutFor } from '@plumlet/core/garden/layout';
import { skyOf } from '@plumlet/core/garden/night';
import type { Plant } from '@plumlet/core/garden/plantOn';
import * as scene from '@plumlet/core/garden/scene';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { StoredRecord } from '../../services/store/storedRecord';
import { useIsNight } from '../../styles/theme';
import { GrowingPlant } from './GrowingPlant';
import { MemoryFlowers } from './MemoryFlowers';
import { SceneLayer } from './SceneLayer';
import { SiblingPlant } from './SiblingPlant';
import { useSway } from './useSway';

interface Props {
  plant: Plant;
  /** Grows the plant from its seed as the scene appears. */
  growsFromSeed?: boolean;
  siblings?: Journal[];
  specialMemories?: StoredRecord<'memory'>[];
}

export function GardenScene({ plant, growsFromSeed, siblings = [], specialMemories = [] }: Props) {
  const { stage, resting } = plant;
  const { plantScale, plots, flowers } = layoutFor(siblings.length);
  const sky = skyOf({ resting, isNight: useIsNight() });
  const sway = useSway();
  const floating = useAnimatedStyle(() => ({ transform: [{ translateY: sway.get() * 2 }] }));
  const drifting = useAnimatedStyle(() => ({ transform: [{ translateX: sway.get() * 7 }] }));
  const swaying = useAnimatedStyle(() => ({
    transform: [{ rotate: `${sway.get() * 1.2}deg` }, { scale: plantScale }],
  }));

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={describePlant(plant)}
        style={[styles.scene, { backgroundColor: sky.color }]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, floating]}>
          <SceneLayer markup={sky.light} isSky />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, drifting]}>
          <SceneLayer markup={sky.drifting} isSky />
        </Animated.View>
        <SceneLayer markup={scene.LAND + scene.wildflowers(stage, plots)} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.plant, swaying]}>
          {growsFromSeed ? (
            <GrowingPlant plant={plant} />
          ) : (
            <SceneLayer markup={drawPlant(plant)} />
          )}
        </Animated.View>
      </View>
      {plots.map((plot, index) => {
        const journal = siblings[index];
        return journal && <SiblingPlant key={index} journal={journal} plot={plot} />;
      })}
      {specialMemories.length > 0 && (
        <MemoryFlowers
          memories={specialMemories}
          spots={flowers}
          showsPhotos={!resting}
          sway={sway}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    width: '100%',
    aspectRatio: scene.SCENE.width / scene.SCENE.height,
    overflow: 'hidden',
  },
  plant: { transformOrigin: '50% 86%' },
});
