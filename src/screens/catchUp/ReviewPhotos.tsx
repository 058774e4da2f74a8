import { dayOf } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import type { PlannedMemory } from '@plumlet/core/photos/planCatchUp';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import type { Review } from './useReview';

export function PlannedMemoryCard({ memory, review }: { memory: PlannedMemory; review: Review }) {
  const { dateWords } = useFamily();
  const styles = useStyles(themedStyles);
  const { dates } = useJournal();
  const day = dayOf(memory.occurredAt);
  const count = countOf(memory.photos.length, 'photo');
  const isChosen = review.isChosen(memory);
  return (
    <Tappable
      role="checkbox"
      aria-label={`${dateWords.fullDate(day)}, ${count}`}
      aria-checked={isChosen}
      onPress={() => review.toggle(memory)}
      style={styles.item}
    >
      <Card padding="rows">
        <Row
          title={dateWords.fullDate(day)}
          detail={isChosen ? [ageLabel(dates, day), count].filter(Boolean).join(' · ') : 'Left out'}
          trailing={
            <Icon
              name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isChosen ? 'action' : 'muted'}
            />
          }
        />
        <View style={[styles.strip, !isChosen && styles.leftOut]}>
          {memory.photos.map((photo, index) => (
            <View key={index} style={styles.fifth}>
              <Preview photo={photo} />
            </View>
          ))}
        </View>
      </Card>
    </Tappable>
  );
}

export function UndatedPhoto({ photo, review }: { photo: PickedPhoto; review: Review }) {
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.item, styles.undated]}>
      <View style={styles.beside}>
        <Preview photo={photo} />
      </View>
      <View style={styles.field}>
        <DayField
          label={photo.name}
          value={null}
          onChange={(day) => review.giveDate([photo], day)}
        />
      </View>
    </View>
  );
}

/** Decoded at the size that it is shown, and never cached, since there may be hundreds. */
function Preview({ photo: { uri } }: { photo: PickedPhoto }) {
  const styles = useStyles(themedStyles);
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="none"
      enforceEarlyResizing
      style={styles.preview}
    />
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    item: { marginTop: space.md },
    strip: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -2,
      paddingBottom: space.xs + 2,
    },
    leftOut: { opacity: 0.35 },
    fifth: { width: '20%', padding: 2 },
    undated: { flexDirection: 'row', alignItems: 'flex-end', gap: space.md },
    beside: { width: 74 },
    field: { flex: 1 },
    preview: { aspectRatio: 1, borderRadius: radius.field, backgroundColor: colors.violetFill },
  });
