import type { PlannedDay } from '@plumlet/core/photos/planCatchUp';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { useJournal } from '../../contexts/JournalContext';
import { space } from '../../styles/tokens';
import { DateQuestions, PhotoQuestion } from './DateQuestions';
import { DayHeading } from './DayHeading';
import { MoveDaySheet } from './MoveDaySheet';
import { PhotoRow } from './PhotoRow';
import { dayItems, questionItems, type ReviewItem } from './reviewItems';
import { ReviewSummary } from './ReviewSummary';
import type { Review } from './useReview';

/** More questions than this wait behind a button, so that the days stay within reach. */
const FEW_QUESTIONS = 3;

/** The photos that need a date, then each chapter with its days. */
export function ReviewList({ review }: { review: Review }) {
  const { chapters } = useJournal();
  const { plan, choices } = review;
  const [openBursts, setOpenBursts] = useState<string[]>([]);
  const [wantsQuestions, setWantsQuestions] = useState(false);
  const [dayToMove, setDayToMove] = useState<PlannedDay | null>(null);
  const hasFewQuestions = plan.askedAbout.length <= FEW_QUESTIONS;
  const listsQuestions = hasFewQuestions || wantsQuestions;

  const toggleBurst = (id: string) =>
    setOpenBursts((open) =>
      open.includes(id) ? open.filter((each) => each !== id) : [...open, id],
    );

  function renderItem({ item }: { item: ReviewItem }) {
    switch (item.kind) {
      case 'question':
        return <PhotoQuestion photo={item.photo} review={review} />;
      case 'chapter':
        return (
          <View style={styles.chapter}>
            <AppText variant="eyebrow">{item.chapter.label}</AppText>
            <AppText variant="heading">{item.chapter.title}</AppText>
          </View>
        );
      case 'day':
        return (
          <DayHeading
            planned={item.day}
            review={review}
            onChangeDate={() => setDayToMove(item.day)}
          />
        );
      case 'row':
        return <PhotoRow cells={item.cells} review={review} onToggleBurst={toggleBurst} />;
    }
  }

  const header = (
    <View style={styles.header}>
      <ReviewSummary review={review} />
      {plan.askedAbout.length > 0 && (
        <DateQuestions
          review={review}
          isListed={listsQuestions}
          onToggleList={hasFewQuestions ? undefined : () => setWantsQuestions(!wantsQuestions)}
        />
      )}
    </View>
  );

  return (
    <>
      <AppList
        data={[
          ...questionItems(listsQuestions ? plan.askedAbout : []),
          ...dayItems(plan.days, { chapters, choices, openBursts }),
        ]}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        ListHeaderComponent={header}
      />
      {dayToMove && (
        <MoveDaySheet planned={dayToMove} review={review} onClose={() => setDayToMove(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, paddingTop: space.lg },
  chapter: { paddingTop: space.xl },
});
