import type { Size } from '@plumlet/core/book/geometry';
import {
  cropPosition,
  percentage,
  UPPER_THIRD,
  type Framing,
} from '@plumlet/core/photos/focalPoint';
import { Image, type ImageProps } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props extends Omit<ImageProps, 'source' | 'style' | 'contentPosition'> {
  uri: string;
  /** Null if the photo's size is unknown. */
  framing: Framing | null;
}

/** Fills its parent with a photo, cropped around its focal point. */
export function FramedImage({ uri, framing, ...image }: Props) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const { x, y } =
    framing && frame.width > 0 && frame.height > 0
      ? cropPosition(framing, frame)
      : (framing?.focalPoint ?? UPPER_THIRD);
  const position = { left: percentage(x), top: percentage(y) };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <Image
        source={{ uri }}
        contentPosition={image.contentFit === 'contain' ? 'center' : position}
        // The disk cache would keep a copy after the photo is deleted or turns private.
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
        {...image}
      />
    </View>
  );
}
