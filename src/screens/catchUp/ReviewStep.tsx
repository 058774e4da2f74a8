import { countOf } from '@plumlet/core/calendar/wording';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../contexts/JournalContext';
import { space } from '../../styles/tokens';
import { reviewItems, type ReviewItem } from './reviewItems';
import { PlannedMemoryCard, UndatedPhoto } from './ReviewPhotos';
import { ReviewSummary } from './ReviewSummary';
import type { Review } from './useReview';

interface Props {
  bar: ReactNode;
  review: Review;
  onAdd: () => void;
}

export function ReviewStep({ bar, review, onAdd }: Props) {
  const { chapters } = useJournal();
  const { plan, chosen } = review;
  const items = useMemo(() => reviewItems(plan, chapters), [plan, chapters]);

  function renderItem({ item }: { item: ReviewItem }) {
    if (item.kind === 'undated') return <UndatedPhoto photo={item.photo} review={review} />;
    if (item.kind === 'memory') return <PlannedMemoryCard memory={item.memory} review={review} />;
    return (
      <View style={styles.chapter}>
        <AppText variant="eyebrow">{item.chapter.label}</AppText>
        <AppText variant="heading">{item.chapter.title}</AppText>
      </View>
    );
  }

  const footer = chosen.length > 0 && (
    <>
      <Button
        label={`Add ${countOf(chosen.length, 'memory', 'memories')}`}
        disabled={review.isPicking}
        onPress={onAdd}
      />
      {plan.undated.length > 0 && (
        <AppText variant="caption" align="center">
          Leaves out {countOf(plan.undated.length, 'photo')} with no date
        </AppText>
      )}
    </>
  );

  return (
    <Screen bar={bar} scrolls={false} footer={footer}>
      <FlashList
        data={items}
        renderItem={renderItem}
        keyExtractor={({ key }) => key}
        getItemType={({ kind }) => kind}
        // It would follow a photo that has just been dated down to its chapter.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<ReviewSummary review={review} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.gutter, paddingVertical: space.lg },
  chapter: { paddingTop: space.xl },
});
