import type { Garden, GardenStage } from '@plumlet/core/garden/gardenOn';
import { PLANTS } from '@plumlet/core/garden/plants';
import * as scene from '@plumlet/core/garden/scene';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { StoredRecord } from '../../services/store/storedRecord';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { MemoryFlowers } from './MemoryFlowers';
import { SceneLayer } from './SceneLayer';
import { useSway } from './useSway';

const DESCRIPTIONS: Record<GardenStage, string> = {
  soil: 'Seeds asleep in the soil',
  shoots: 'Green shoots coming up',
  leaves: 'A young plum tree full of leaves',
  bloom: 'A plum tree in bloom',
  fruit: 'A plum tree bearing fruit',
};

interface Props extends Pick<Garden, 'stage' | 'resting'> {
  specialMemories?: StoredRecord<'memory'>[];
}

export function GardenScene({ stage, resting, specialMemories = [] }: Props) {
  const styles = useStyles(themedStyles);
  const sway = useSway();
  const floating = useAnimatedStyle(() => ({ transform: [{ translateY: sway.get() * 2 }] }));
  const drifting = useAnimatedStyle(() => ({ transform: [{ translateX: sway.get() * 7 }] }));
  const swaying = useAnimatedStyle(() => ({ transform: [{ rotate: `${sway.get() * 1.2}deg` }] }));

  return (
    <View>
      <View
        accessible
        role="img"
        aria-label={DESCRIPTIONS[stage] + (resting ? ', under an evening sky' : '')}
        style={[styles.scene, resting && styles.evening]}
      >
        <Animated.View style={[StyleSheet.absoluteFill, floating]}>
          <SceneLayer markup={resting ? scene.MOON : scene.SUN} />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, drifting]}>
          <SceneLayer markup={resting ? scene.STARS : scene.CLOUDS} />
        </Animated.View>
        <SceneLayer markup={scene.LAND + scene.wildflowers(stage)} />
        <Animated.View style={[StyleSheet.absoluteFill, styles.plant, swaying]}>
          <SceneLayer markup={PLANTS[stage]} />
        </Animated.View>
      </View>
      <MemoryFlowers memories={specialMemories} showsPhotos={!resting} sway={sway} />
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    scene: {
      width: '100%',
      aspectRatio: scene.SCENE.width / scene.SCENE.height,
      overflow: 'hidden',
      backgroundColor: colors.sky,
    },
    evening: { backgroundColor: colors.restingSky },
    plant: { transformOrigin: '50% 86%' },
  });
