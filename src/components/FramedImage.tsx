import type { Point, Size } from '@plumlet/core/book/geometry';
import {
  cropPosition,
  partKept,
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

/** Fills its parent with a photo, cropped around its focal point. The parent hides its overflow. */
export function FramedImage({ uri, framing, ...image }: Props) {
  const [frame, setFrame] = useState<Size>({ width: 0, height: 0 });
  const isMeasured = framing && frame.width > 0 && frame.height > 0;
  const { x, y } = isMeasured ? cropPosition(framing, frame) : (framing?.focalPoint ?? UPPER_THIRD);
  // iOS resizes early to fit inside the view, so a view of only the crop would be blurred.
  const overhangs = isMeasured && image.enforceEarlyResizing && image.contentFit !== 'contain';
  const position = { left: percentage(x), top: percentage(y) };

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setFrame(event.nativeEvent.layout)}>
      <Image
        source={{ uri }}
        contentPosition={image.contentFit === 'contain' ? 'center' : position}
        // The disk cache would keep a copy after the photo is deleted or turns private.
        cachePolicy="memory"
        style={overhangs ? uncropped(partKept(framing, frame), { x, y }) : StyleSheet.absoluteFill}
        {...image}
      />
    </View>
  );
}

/** The whole photo, placed so that the part that is kept fills the frame. */
const uncropped = (kept: Size, { x, y }: Point) =>
  ({
    position: 'absolute',
    width: percentage(1 / kept.width),
    height: percentage(1 / kept.height),
    left: percentage(x * (1 - 1 / kept.width)),
    top: percentage(y * (1 - 1 / kept.height)),
  }) as const;
