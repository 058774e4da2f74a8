import type { FlowerSpot } from '@plumlet/core/garden/layout';
import { MEMORY_FLOWER, SCENE } from '@plumlet/core/garden/scene';
import * as shapes from '@plumlet/core/garden/shapes';
import { photosOf } from '@plumlet/core/records/memory';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useFamily } from '../../contexts/FamilyContext';
import type { StoredRecord } from '../../services/store/storedRecord';
import { radius, TOUCH_SIZE } from '../../styles/tokens';
import { PhotoView } from '../PhotoView';
import { Tappable } from '../Tappable';
import { Drawing } from './Drawing';

const HEIGHT = 66;
const HEAD = { x: TOUCH_SIZE / 2, y: 22 };
const CENTRE_RADIUS = 12;

function flowerPicture(petals: string): string {
  const ring = [0, 45, 90, 135, 180, 225, 270, 315].map((turn) =>
    shapes.placed({ ...HEAD, turn }, shapes.disc(0, -14, 6.5, petals)),
  );
  return shapes.svgDocument(
    `0 0 ${TOUCH_SIZE} ${HEIGHT}`,
    shapes.stroke(`M${HEAD.x} ${HEAD.y}V${HEIGHT - 2}`, shapes.STEM_GREEN, 3) +
      shapes.leaf({ x: HEAD.x, y: HEIGHT - 7, turn: 55, scale: 0.42 }, shapes.STEM_GREEN) +
      ring.join('') +
      shapes.disc(HEAD.x, HEAD.y, CENTRE_RADIUS + 1, MEMORY_FLOWER.centre) +
      shapes.sleepingFace({ x: HEAD.x, y: HEAD.y - 1, scale: 0.85 }),
  );
}

interface Props {
  memories: StoredRecord<'memory'>[];
  spots: FlowerSpot[];
  /** Whether a flower holds its memory's photo, in place of a sleeping face. */
  showsPhotos: boolean;
  sway: SharedValue<number>;
}

/** Special memories as flowers under the tree. Tapping one opens it. */
export function MemoryFlowers({ memories, spots, showsPhotos, sway }: Props) {
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const swaying = useAnimatedStyle(() => ({ transform: [{ rotate: `${sway.get() * 3}deg` }] }));

  return MEMORY_FLOWER.petals.map((petals, index) => {
    const [memory, spot] = [memories[index], spots[index]];
    if (!memory || !spot) return null;
    const { x, bottom, scale } = spot;
    const [photo] = photosOf(memory.data);
    return (
      <Tappable
        key={memory.id}
        aria-label={`A flower for ${headlineOf(memory.data, dateWords)}`}
        onPress={() => navigation.navigate('Memory', { id: memory.id })}
        style={[styles.target, { left: `${(100 * x) / SCENE.width}%`, bottom }]}
      >
        <View style={[styles.flower, { transform: [{ scale }] }]}>
          <Animated.View style={[styles.flower, swaying]}>
            <Drawing xml={flowerPicture(petals)} />
            {showsPhotos && photo && <PhotoView photo={photo} unmarked style={styles.centre} />}
          </Animated.View>
        </View>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  target: { position: 'absolute', marginLeft: -HEAD.x },
  flower: { width: TOUCH_SIZE, height: HEIGHT, transformOrigin: '50% 100%' },
  centre: {
    position: 'absolute',
    left: HEAD.x - CENTRE_RADIUS,
    top: HEAD.y - CENTRE_RADIUS,
    width: CENTRE_RADIUS * 2,
    height: CENTRE_RADIUS * 2,
    borderRadius: radius.round,
  },
});
