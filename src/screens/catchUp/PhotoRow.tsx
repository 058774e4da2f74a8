import { dayOf } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { isTicked, togglePhoto } from '@plumlet/core/photos/catchUpChoices';
import type { PlannedPhoto } from '@plumlet/core/photos/planCatchUp';
import { nounOf } from '@plumlet/core/photos/wording';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { TickMark } from '../../components/TickMark';
import { useFamily } from '../../contexts/FamilyContext';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { PhotoPreview } from './PhotoPreview';
import { COLUMNS, type Cell } from './reviewItems';
import type { Review } from './useReview';

interface Props {
  cells: Cell[];
  review: Review;
  onToggleBurst: (sceneId: string) => void;
}

export function PhotoRow({ cells, review, onToggleBurst }: Props) {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.row}>
      {cells.map((cell, index) => (
        <View key={index} style={styles.cell}>
          {cell.kind === 'photo' ? (
            <PhotoTile
              photo={cell.photo}
              number={cell.number}
              isIn={isTicked(review.choices, cell.photo)}
              choose={review.choose}
            />
          ) : (
            <BurstTile hiddenCount={cell.hiddenCount} onPress={() => onToggleBurst(cell.sceneId)} />
          )}
        </View>
      ))}
    </View>
  );
}

interface PhotoTileProps {
  photo: PlannedPhoto;
  number: number;
  isIn: boolean;
  choose: Review['choose'];
}

// Memoized, so that a tick draws one tile again and not every one in sight.
const PhotoTile = memo(function PhotoTile({ photo, number, isIn, choose }: PhotoTileProps) {
  const styles = useStyles(themedStyles);
  const { dateWords } = useFamily();
  return (
    <Tappable
      role="checkbox"
      aria-label={`${nounOf(photo)} ${number} of ${dateWords.fullDate(dayOf(photo.takenAt))}`}
      aria-checked={isIn}
      onPress={() => choose((choices) => togglePhoto(choices, photo))}
    >
      <PhotoPreview photo={photo} style={!isIn && styles.leftOut} />
      <View style={styles.tick}>
        <TickMark isTicked={isIn} size={22} />
      </View>
    </Tappable>
  );
});

function BurstTile({ hiddenCount, onPress }: { hiddenCount: number; onPress: () => void }) {
  const styles = useStyles(themedStyles);
  const isOpen = hiddenCount === 0;
  return (
    <Tappable
      aria-label={isOpen ? 'Hide similar shots' : `Show ${countOf(hiddenCount, 'similar shot')}`}
      aria-expanded={isOpen}
      onPress={onPress}
      style={styles.burst}
    >
      <Icon name={isOpen ? 'chevron-up' : 'albums-outline'} size={22} color="violetInk" />
      <AppText variant="caption" color="violetInk" numberOfLines={1} adjustsFontSizeToFit>
        {isOpen ? 'Hide' : `+${hiddenCount} alike`}
      </AppText>
    </Tappable>
  );
}

const HALF_GAP = 2;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    row: { flexDirection: 'row', marginHorizontal: -HALF_GAP },
    cell: { width: `${100 / COLUMNS}%`, padding: HALF_GAP },
    leftOut: { opacity: 0.5 },
    tick: { position: 'absolute', right: space.xs, bottom: space.xs },
    burst: {
      aspectRatio: 1,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.field,
      backgroundColor: colors.violetFill,
    },
  });
