import { dayOf } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { chapterOfMemory, isYearKnown } from '@plumlet/core/family/chapters';
import { countOfPhotos } from '@plumlet/core/photos/wording';
import { letterPartsOf, photosOf, recordingOf, type Memory } from '@plumlet/core/records/memory';
import { firstWordsOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { memoryOf, type Story } from '../../services/journal/stories';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { RetryBadge } from '../RetryBadge';
import { Tappable } from '../Tappable';
import { VoicePlayer } from '../voice/VoicePlayer';
import { bylineOf, factLine, rejectionText, timeOfEntry, twinOf } from './byline';
import { CardPhotos } from './CardPhotos';
import { EntryMarks } from './EntryMarks';
import { summarize } from './summarize';

interface Props {
  story: Story;
  /** False under a heading that already names the day and the age. */
  showsDay?: boolean;
}

/** A memory as a card that suits its type. */
export function StoryCard({ story, showsDay = true }: Props) {
  const backgrounds = useStyles(storyBackgrounds);
  const navigation = useNavigation();
  const family = useFamily();
  const { dateWords } = family;
  const journal = useJournal();
  const memory = memoryOf(story);
  const photos = photosOf(memory);
  const recording = recordingOf(memory);
  const day = dayOf(memory.occurredAt);
  const title = memory.title.trim();
  const excerpt = excerptOf(memory);
  const hasKnownYear = isYearKnown(chapterOfMemory(journal.chapters, memory), day);
  const date = hasKnownYear ? dateWords.dayAndMonth(day) : dateWords.fullDate(day);
  const when = showsDay ? date : timeOfEntry(story, dateWords);
  const facts = factLine(
    twinOf(story, journal),
    title && when,
    showsDay && ageLabel(journal.dates, day),
    bylineOf(story, family),
  );

  return (
    <Card padding="none" style={backgrounds[memory.type]}>
      <Tappable onPress={() => summarize(story, family).open(navigation)}>
        <CardPhotos photos={photos} />
        <View style={styles.words}>
          <View style={styles.head}>
            <View style={styles.titles}>
              <AppText variant="button" numberOfLines={3}>
                {title || when || (photos.length > 0 ? countOfPhotos(photos) : date)}
              </AppText>
              <AppText variant="caption">{facts}</AppText>
            </View>
            <EntryMarks isSpecial={memory.special} isPrivate={story.space === 'personal'} />
          </View>
          {excerpt ? (
            <AppText numberOfLines={4} style={excerptStyles[memory.type]}>
              {excerpt}
            </AppText>
          ) : null}
          {story.rejection ? (
            <AppText variant="caption" color="danger">
              {rejectionText(story.rejection)}
            </AppText>
          ) : null}
        </View>
      </Tappable>
      <View style={[styles.controls, recording && styles.player]}>
        {recording && <VoicePlayer recording={recording} />}
        <RetryBadge stories={[memory]} />
      </View>
    </Card>
  );
}

const excerptOf = (memory: Memory) =>
  [letterPartsOf(memory).greeting, firstWordsOf(memory)].join('\n').trim();

export const storyBackgrounds = (colors: Colors) =>
  StyleSheet.create({
    photo: {},
    voice: {},
    letter: { backgroundColor: colors.letter, borderColor: colors.yellowBorder },
    moment: { backgroundColor: colors.tealFill, borderColor: colors.tealBorder },
  });

const excerptStyles = StyleSheet.create({
  photo: {},
  voice: {},
  letter: { fontFamily: fonts.serifItalic, fontSize: 16, lineHeight: 25 },
  moment: { fontFamily: fonts.serif, fontSize: 18, lineHeight: 27 },
});

const styles = StyleSheet.create({
  words: { gap: space.sm, padding: space.lg, paddingBottom: space.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  titles: { flex: 1, gap: 2 },
  controls: { paddingHorizontal: space.lg, paddingBottom: space.md },
  player: { paddingTop: space.sm, paddingBottom: space.lg },
});
