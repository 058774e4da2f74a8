import { SCENE } from '@plumlet/core/garden/scene';
import { svgDocument } from '@plumlet/core/garden/shapes';
import { StyleSheet, View } from 'react-native';

import { Drawing } from './Drawing';

export function SceneLayer({ markup, isSky }: { markup: string; isSky?: boolean }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Drawing xml={svgDocument(`0 0 ${SCENE.width} ${SCENE.height}`, markup)} isSky={isSky} />
    </View>
  );
}
