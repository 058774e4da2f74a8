import { photosOn } from '@plumlet/core/book/checkVolume';
import type { Box } from '@plumlet/core/book/geometry';
import type { Page, PhotoItem } from '@plumlet/core/book/types';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Tappable } from '../../../components/Tappable';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { pageLabel, PagePicture } from '../PagePicture';

/** Of the screen's height, so that the first choices are in view beneath it. */
const MAX_SHARE = 0.46;

interface Props {
  page: Page;
  chosenPhotoId?: string;
  /** Makes each photo on the page a button. */
  onPhoto?: (photo: PhotoItem) => void;
}

export function LargePage({ page, chosenPhotoId, onPhoto }: Props) {
  const styles = useStyles(themedStyles);
  const screen = useWindowDimensions();
  const width = Math.min(screen.width - 2 * space.md, MAX_SHARE * screen.height);
  const photos = photosOn(page);

  // A photo may run off the paper.
  const inset = (distance: number) => (Math.max(0, distance) * width) / page.width;
  const over = (box: Box) => ({
    left: inset(box.x),
    top: inset(box.y),
    right: inset(page.width - box.x - box.width),
    bottom: inset(page.height - box.y - box.height),
  });

  return (
    <View style={styles.paper}>
      <View accessible role="img" aria-label={pageLabel(page)}>
        <PagePicture canvas={page} width={width} />
      </View>
      {onPhoto &&
        photos.map((photo, index) => (
          <Tappable
            key={index}
            role="radio"
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            aria-checked={photo.photoId === chosenPhotoId}
            onPress={() => onPhoto(photo)}
            style={[
              styles.photo,
              over(photo.box),
              photo.photoId === chosenPhotoId && styles.chosen,
            ]}
          />
        ))}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    paper: { alignSelf: 'center', boxShadow: shadows(colors).book },
    photo: { position: 'absolute' },
    chosen: {
      borderWidth: 1,
      borderColor: colors.bookPaper,
      outlineWidth: 3,
      outlineStyle: 'solid',
      outlineColor: colors.action,
    },
  });
