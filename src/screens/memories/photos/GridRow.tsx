import { nounOf } from '@plumlet/core/photos/wording';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { PhotoView } from '../../../components/PhotoView';
import { Tappable } from '../../../components/Tappable';
import { useFamily } from '../../../contexts/FamilyContext';
import type { PlacedPhoto } from '../../../services/journal/allPhotos';
import { memoryOf } from '../../../services/journal/stories';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';
import { COLUMNS } from './gridLines';

const GAP = 2;

export function GridRow({ photos }: { photos: PlacedPhoto[] }) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const size = (useWindowDimensions().width - GAP * (COLUMNS - 1)) / COLUMNS;
  return (
    <View style={styles.row}>
      {photos.map(({ photo, story }, column) => {
        const isPrivate = story.space === 'personal';
        const noun = nounOf(photo);
        const subject = photo.caption || headlineOf(memoryOf(story), dateWords);
        return (
          <Tappable
            // By column, so that the list can recycle a row's views.
            key={column}
            aria-label={`${isPrivate ? `Private ${noun.toLowerCase()}` : noun}: ${subject}`}
            onPress={() =>
              navigation.navigate('Photos', { id: story.id, photoId: photo.id, offersMemory: true })
            }
          >
            <PhotoView photo={photo} style={{ width: size, height: size }} />
            {isPrivate && (
              <View style={styles.lock}>
                <Icon name="lock-closed" size={12} color="onViewer" />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: GAP, paddingBottom: GAP },
    lock: {
      position: 'absolute',
      right: space.xs + 2,
      bottom: space.xs + 2,
      padding: space.xs + 1,
      borderRadius: radius.round,
      backgroundColor: colors.viewerBar,
    },
  });
