import { countOf } from '@plumlet/core/calendar/wording';
import { briefChapterDates } from '@plumlet/core/family/briefChapterDates';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { factLine } from '../../components/entries/byline';
import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import type { ShelvedChapter } from '../../services/journal/chapterContents';
import { space } from '../../styles/tokens';

export const CARD_MARGIN = space.md / 2;

/** Text larger than this needs the whole width. */
const TWO_ACROSS_UP_TO = 1.35;

interface Props extends ShelvedChapter {
  /** Takes the whole width, so that an odd number of cards leaves no gap. */
  isWide: boolean;
  onOpen: (chapterId: string) => void;
}

/** Memoised, so that a save redraws one card and not every drawing on the shelf. */
export const ChapterCard = memo(function ChapterCard(props: Props) {
  const { chapter, count, photoId, isWide, onOpen } = props;
  const { today, dateWords } = useFamily();
  const isFullWidth = useWindowDimensions().fontScale > TWO_ACROSS_UP_TO || isWide;
  const isNow = chapter.from <= today && today <= chapter.to;
  const dates = briefChapterDates(chapter, dateWords);

  return (
    <Tappable
      onPress={() => onOpen(chapter.id)}
      style={[styles.cell, { width: isFullWidth ? '100%' : '50%' }]}
    >
      <Card padding="none" style={styles.card}>
        <ChapterPicture
          chapter={chapter}
          photoId={photoId}
          style={{ aspectRatio: isFullWidth ? 1.7 : 1.35 }}
        />
        <View style={styles.words}>
          <AppText variant="eyebrow" color={isNow ? 'violetInk' : 'tealInk'}>
            {chapter.label}
          </AppText>
          <AppText variant="strong" numberOfLines={2}>
            {chapter.title}
          </AppText>
          {dates ? <AppText variant="caption">{dates}</AppText> : null}
          {(isNow || count > 0) && (
            <AppText variant="caption">
              {factLine(isNow && 'Now', count > 0 && countOf(count, 'memory', 'memories'))}
            </AppText>
          )}
        </View>
      </Card>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  cell: { padding: CARD_MARGIN },
  card: { flexGrow: 1 },
  words: { gap: 2, padding: space.md },
});
