import { plotPicture } from '@plumlet/core/garden/drawPlant';
import { skyOf } from '@plumlet/core/garden/night';
import type { Plant } from '@plumlet/core/garden/plantOn';
import { svgDocument } from '@plumlet/core/garden/shapes';
import { StyleSheet, View } from 'react-native';

import { useIsNight } from '../../styles/theme';
import { radius } from '../../styles/tokens';
import { Drawing } from './Drawing';

const SIZE = 40;
const AROUND_THE_MOON = '260 6 80 80';

/** A journal's plant in a list. An ended pregnancy has the moon, since nobody asked to see it. */
export function PlantThumbnail({ plant }: { plant: Plant }) {
  const sky = skyOf({ resting: plant.resting, isNight: useIsNight() });
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: sky.color }]}>
      {plant.resting && !plant.tree ? (
        <Drawing xml={svgDocument(AROUND_THE_MOON, sky.light)} isSky />
      ) : (
        <Drawing xml={plotPicture(plant)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, overflow: 'hidden', borderRadius: radius.field },
});
