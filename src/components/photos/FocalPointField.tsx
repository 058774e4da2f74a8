import type { Point } from '@plumlet/core/book/geometry';
import { sizeToFit } from '@plumlet/core/book/layout/photos';
import { focalPointAt, percentage, UPPER_THIRD } from '@plumlet/core/photos/focalPoint';
import type { Photo } from '@plumlet/core/records/memory';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { AppText } from '../AppText';
import { PhotoView } from '../PhotoView';

const SAMPLE_WIDTH = 76;

/** How a screen reader or a switch moves the point. */
const MOVES = [
  { name: 'up', label: 'Move up', x: 0, y: -0.1 },
  { name: 'down', label: 'Move down', x: 0, y: 0.1 },
  { name: 'left', label: 'Move left', x: -0.1, y: 0 },
  { name: 'right', label: 'Move right', x: 0.1, y: 0 },
];

interface Props {
  photo: Photo;
  onChange: (focalPoint: Point) => void;
}

/** The whole photo with a ring on its focal point, beside two crops that follow the ring. */
export function FocalPointField({ photo, onChange }: Props) {
  const styles = useStyles(themedStyles);
  const screen = useWindowDimensions();
  const size = sizeToFit(photo, {
    width: screen.width - 2 * space.gutter - SAMPLE_WIDTH - space.lg,
    height: screen.height * 0.32,
  });
  // The form hears only where a drag ends, since it writes a draft at each change.
  const [dragged, setDragged] = useState<Point | null>(null);
  const start = photo.focalPoint ?? UPPER_THIRD;
  const focalPoint = dragged ?? start;
  const [left, top] = [percentage(focalPoint.x), percentage(focalPoint.y)];

  const movedBy = ({ x, y }: Point) => focalPointAt({ x: start.x + x, y: start.y + y });
  const inFractions = (x: number, y: number) => ({ x: x / size.width, y: y / size.height });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(space.md)
    .onStart(({ x, y }) => onChange(focalPointAt(inFractions(x, y))));
  // Only the ring is dragged, so that a swipe over the photo still scrolls the sheet.
  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onUpdate((pan) => setDragged(movedBy(inFractions(pan.translationX, pan.translationY))))
    .onEnd((pan) => onChange(movedBy(inFractions(pan.translationX, pan.translationY))))
    .onFinalize(() => setDragged(null));

  function step(name: string) {
    const move = MOVES.find((each) => each.name === name);
    if (move) onChange(movedBy(move));
  }

  return (
    <View style={styles.field}>
      <View style={styles.pictures}>
        <GestureDetector gesture={tap}>
          <View
            accessible
            role="img"
            aria-label="Focal point"
            aria-valuetext={`${left} from the left, ${top} from the top`}
            accessibilityActions={MOVES.map(({ name, label }) => ({ name, label }))}
            onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
            style={size}
          >
            <PhotoView photo={photo} unmarked fit="contain" style={styles.whole} />
            <GestureDetector gesture={drag}>
              <View style={[styles.ring, { left, top }]} />
            </GestureDetector>
          </View>
        </GestureDetector>
        <View aria-hidden style={styles.samples}>
          <PhotoView photo={{ ...photo, focalPoint }} unmarked style={styles.square} />
          <PhotoView photo={{ ...photo, focalPoint }} unmarked style={styles.wide} />
        </View>
      </View>
      <AppText variant="caption" align="center">
        Tap a face, or drag the ring. Every crop keeps it in view.
      </AppText>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    field: { gap: space.sm },
    pictures: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.lg,
    },
    whole: { flex: 1, borderRadius: radius.tile },
    // Light between two dark lines, to show on any photo.
    ring: {
      position: 'absolute',
      width: TOUCH_SIZE,
      height: TOUCH_SIZE,
      margin: -TOUCH_SIZE / 2,
      borderWidth: 3,
      borderRadius: radius.round,
      borderColor: colors.onViewer,
      boxShadow: `0 0 0 1.5px ${colors.viewerBar}, inset 0 0 0 1.5px ${colors.viewerBar}`,
    },
    samples: { width: SAMPLE_WIDTH, gap: space.sm },
    square: { aspectRatio: 1, borderRadius: radius.field },
    wide: { aspectRatio: 1.7, borderRadius: radius.field },
  });
