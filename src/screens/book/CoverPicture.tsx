import { layoutCover } from '@plumlet/core/book/layoutBeginning';
import type { BookInput } from '@plumlet/core/book/types';
import type { BookStyle } from '@plumlet/core/records/bookDraft';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { shadows, type Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { PagePicture } from './PagePicture';

interface Props {
  /** From `useCoverSample`. Until it is read, the book is blank. */
  sample: BookInput | undefined;
  /** In place of the book's own. */
  style?: BookStyle;
  width: number;
}

/** The closed book. */
export function CoverPicture({ sample, style, width }: Props) {
  const styles = useStyles(themedStyles);
  const cover = useMemo(
    () => sample && layoutCover({ ...sample, draft: { ...sample.draft, ...(style && { style }) } }),
    [sample, style],
  );
  return (
    <View aria-hidden style={[styles.book, { width, minHeight: width }]}>
      {cover && <PagePicture canvas={cover} view={cover.front} width={width} />}
      <View style={styles.hinge} />
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    book: { backgroundColor: colors.bookEndpaper, boxShadow: shadows(colors).book },
    hinge: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: '3.5%',
      width: 1,
      backgroundColor: colors.bookFold,
    },
  });
