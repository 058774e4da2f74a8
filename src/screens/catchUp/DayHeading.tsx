import { ageLabel } from '@plumlet/core/family/ageLabel';
import { tickedOn, toggleDay } from '@plumlet/core/photos/catchUpChoices';
import type { PlannedDay } from '@plumlet/core/photos/planCatchUp';
import { countOfPhotos } from '@plumlet/core/photos/wording';
import { StyleSheet, View } from 'react-native';

import { factLine } from '../../components/entries/byline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Tappable } from '../../components/Tappable';
import { TickMark } from '../../components/TickMark';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { space } from '../../styles/tokens';
import type { Review } from './useReview';

interface Props {
  planned: PlannedDay;
  review: Review;
  onChangeDate: () => void;
}

export function DayHeading({ planned, review, onChangeDate }: Props) {
  const journal = useJournal();
  const { day } = planned;
  const date = useFamily().dateWords.fullDate(day);
  const tickedCount = tickedOn(review.choices, planned).length;
  const isIn = tickedCount > 0;
  const detail = factLine(ageLabel(journal.dates, day), countText(tickedCount, planned));

  return (
    <View style={styles.heading}>
      <Tappable
        role="checkbox"
        aria-label={`${date}, ${detail}`}
        aria-checked={isIn}
        onPress={() => review.choose((choices) => toggleDay(choices, planned))}
        style={styles.day}
      >
        <Row leading={<TickMark isTicked={isIn} />} title={date} detail={detail} />
      </Tappable>
      {isIn && (
        <IconButton
          icon="calendar-outline"
          color="secondaryInk"
          label={`Change the date, ${date}`}
          onPress={onChangeDate}
          style={styles.change}
        />
      )}
    </View>
  );
}

function countText(tickedCount: number, { photos }: PlannedDay): string {
  if (tickedCount === 0) return 'Left out';
  return `${tickedCount < photos.length ? `${tickedCount} of ` : ''}${countOfPhotos(photos)}`;
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingTop: space.sm },
  day: { flex: 1 },
  change: { marginRight: -space.md },
});
