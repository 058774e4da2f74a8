import { plotPicture } from '@plumlet/core/garden/drawPlant';
import type { Plant } from '@plumlet/core/garden/plantOn';
import { MOON } from '@plumlet/core/garden/scene';
import { svgDocument } from '@plumlet/core/garden/shapes';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useColors } from '../../styles/theme';
import { radius } from '../../styles/tokens';

const SIZE = 40;
const MOON_PICTURE = svgDocument('260 6 80 80', MOON);

/** A journal's plant in a list. An ended pregnancy has the moon, since nobody asked to see it. */
export function PlantThumbnail({ plant }: { plant: Plant }) {
  const colors = useColors();
  const backgroundColor = plant.resting ? colors.restingSky : colors.sky;
  const picture = plant.resting && !plant.tree ? MOON_PICTURE : plotPicture(plant);
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      <SvgXml xml={picture} width={SIZE} height={SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', borderRadius: radius.field } });
