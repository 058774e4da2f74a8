import { photosOn } from '@plumlet/core/book/checkVolume';
import { canvasSvg } from '@plumlet/core/book/draw/svg';
import type { Box } from '@plumlet/core/book/geometry';
import type { Canvas, Item } from '@plumlet/core/book/types';
import { useQueries } from '@tanstack/react-query';
import { memo, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { parse, SvgAst, Text, TSpan, type TextProps, type XmlAST } from 'react-native-svg';

import { useAccount } from '../../contexts/AccountContext';

interface Props {
  canvas: Canvas;
  /** The part to show, such as a cover's front. */
  view?: Box;
  width: number;
}

/** In a picture narrower than this, type under this size can't be read, so a bar stands for it. */
const THUMBNAIL = { width: 120, typeSize: 20 };

/** A phone draws a bar much sooner than a line of letters. */
function asBar(item: Item): Item {
  if (item.kind !== 'text' || item.size >= THUMBNAIL.typeSize || item.turned) return item;
  const height = item.size / 2;
  const box = { ...item.box, y: item.baseline - height, height };
  return { kind: 'shape', box, radius: height / 2, color: `${item.color}66` };
}

/** What a screen reader says of a page. */
export const pageLabel = ({ items }: Canvas) =>
  items.flatMap((item) => (item.kind === 'text' ? item.text : [])).join(' ') ||
  'A page of pictures';

/** A page or a cover. A photo that isn't on the phone yet is a tinted frame until it arrives. */
export const PagePicture = memo(function PagePicture({ canvas, view, width }: Props) {
  const { media } = useAccount();
  const ids = [...new Set(photosOn(canvas).map(({ photoId }) => photoId))];
  const thumbs = useQueries({
    queries: ids.map((id) => ({
      queryKey: ['media', id, 'thumb'],
      queryFn: () => media.uriOf(id, 'thumb'),
      retry: true,
    })),
  });

  const drawn = width < THUMBNAIL.width ? { ...canvas, items: canvas.items.map(asBar) } : canvas;
  const xml = canvasSvg(drawn, {
    view,
    photoUri: ({ photoId }) => thumbs[ids.indexOf(photoId)]?.data,
  });
  const id = useId().replace(/\W/g, '');
  const drawing = useMemo(
    () => parse(xml, (svg) => withOwnClips(withShapedLines(svg), id)),
    [xml, id],
  );
  const shown = view ?? canvas;
  const size = { width, height: (width * shown.height) / shown.width };
  return (
    <View aria-hidden style={[size, styles.picture]}>
      <SvgAst ast={drawing} override={size} />
    </View>
  );
});

// An inline size has the system shape a line, which Arabic and Devanagari need. The native views
// heed it only on the span that holds the text, and markup alone can't put it there.
function ShapedLine({ inlineSize, children, ...line }: TextProps) {
  return (
    <Text {...line}>
      <TSpan inlineSize={inlineSize}>{(children as string[]).join('')}</TSpan>
    </Text>
  );
}

function withShapedLines(svg: XmlAST): XmlAST {
  for (const child of svg.children) {
    if (typeof child !== 'string' && child.props.inlineSize)
      child.Tag = ShapedLine as XmlAST['Tag'];
  }
  return svg;
}

/** One page can be in several pictures, and none may depend on a clip in another that is hidden. */
function withOwnClips(node: XmlAST, prefix: string): XmlAST {
  const { id, clipPath } = node.props;
  if (node.tag === 'clipPath' && typeof id === 'string') node.props.id = prefix + id;
  if (typeof clipPath === 'string') node.props.clipPath = clipPath.replace('#', `#${prefix}`);
  for (const child of node.children) if (typeof child !== 'string') withOwnClips(child, prefix);
  return node;
}

const styles = StyleSheet.create({ picture: { pointerEvents: 'none' } });
