import { SCENE } from '@plumlet/core/garden/scene';
import { svgDocument } from '@plumlet/core/garden/shapes';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

export function SceneLayer({ markup }: { markup: string }) {
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml
        xml={svgDocument(`0 0 ${SCENE.width} ${SCENE.height}`, markup)}
        width="100%"
        height="100%"
      />
    </View>
  );
}
