import { photosOn } from '@plumlet/core/book/checkVolume';
import { formatNameOf } from '@plumlet/core/book/design';
import { layoutCover } from '@plumlet/core/book/layoutBeginning';
import { DEFAULT_DEDICATION, defaultTitleOf } from '@plumlet/core/book/pages/titles';
import { FORMATS } from '@plumlet/core/book/printProfile';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { coverPictureOf, type Contents } from '../../../services/book/choices';
import { canMoveCrop } from '../../../services/book/photoRoom';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { BookFrame, type BookFrameProps } from '../BookFrame';
import { CoverPicture } from '../CoverPicture';
import { useCoverSample } from '../useBook';
import { DateChoices } from './DateChoices';
import { ColourChoices, FormatChoices, StyleChoices } from './LookChoices';

/** Of the screen's height, for a hardcover. */
const COVER_SHARE = 0.26;

const PICTURES = { automatic: 'Automatic', garden: 'Your garden', chosen: 'One of your photos' };

interface Props {
  frame: BookFrameProps;
  contents: Contents;
}

/** How the book looks. Its cover follows each tap at once, while the pages are laid out behind it. */
export function CoverTab({ frame, contents }: Props) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { data: sample } = useCoverSample();
  const { draft } = contents.input;
  const title = draft.title || defaultTitleOf(draft);
  const picture = coverPictureOf(contents);
  const photo = useMemo(() => sample && photosOn(layoutCover(sample))[0], [sample]);

  const height = COVER_SHARE * useWindowDimensions().height;
  const scale = FORMATS[formatNameOf(draft)].pageSize / FORMATS.hardcover.pageSize;
  const hero = (
    <View
      accessible
      role="img"
      aria-label={`The cover, ${title}`}
      style={[styles.backdrop, { height: height + 2 * space.gutter }]}
    >
      <CoverPicture sample={sample} width={scale * height} />
    </View>
  );

  return (
    <BookFrame {...frame} hero={hero}>
      <StyleChoices chosen={contents.style} sample={sample} />
      {contents.style === 'illustrated' && <ColourChoices draft={draft} />}
      <FormatChoices draft={draft} />
      <Card padding="rows">
        <Row
          icon={picture === 'garden' ? 'leaf-outline' : 'image-outline'}
          title="Picture"
          detail={PICTURES[picture]}
          onPress={() => navigation.navigate('BookCoverPhoto')}
        />
        {photo && canMoveCrop(photo) && (
          <Row
            icon="crop-outline"
            title="Move the crop"
            onPress={() => navigation.navigate('BookCrop', { photo })}
          />
        )}
        <Row
          icon="text-outline"
          tint="violet"
          title="Title"
          detail={title}
          onPress={() => navigation.navigate('BookWords')}
        />
        <Row
          icon="heart-outline"
          tint="pink"
          title="Dedication"
          detail={draft.dedication || DEFAULT_DEDICATION}
          lines={2}
          onPress={() => navigation.navigate('BookWords')}
        />
      </Card>
      <DateChoices draft={draft} />
    </BookFrame>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: {
      justifyContent: 'center',
      alignItems: 'center',
      backgroundColor: colors.violetFill,
    },
  });
