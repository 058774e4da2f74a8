import { photosOf } from '@plumlet/core/records/memory';
import { firstWordsOf, titleOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { factLine, rejectionText, twinOf, whenBeneath } from '../../components/entries/byline';
import { EntryMarks } from '../../components/entries/EntryMarks';
import type { EntrySummary } from '../../components/entries/EntrySummary';
import { summarize } from '../../components/entries/summarize';
import { Icon } from '../../components/Icon';
import { PhotoView } from '../../components/PhotoView';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { memoryOf, type Story } from '../../services/journal/stories';
import { tintRoles } from '../../styles/colors';
import { useColors } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

/** A memory as a square: its photo, or else its first words. */
export function StoryTile({ story }: { story: Story }) {
  const navigation = useNavigation();
  const family = useFamily();
  const journal = useJournal();
  const memory = memoryOf(story);
  const summary = summarize(story, family);
  const [photo] = photosOf(memory);
  // First words stand in for a title only where the square doesn't show them already.
  const title = photo ? summary.title : titleOf(memory, family.dateWords);
  const partner = family.family?.members.find(
    ({ id }) => id === story.authorId && id !== family.user.id,
  );
  const facts = factLine(twinOf(story, journal), whenBeneath(title, memory.occurredAt, family));

  return (
    <Tappable onPress={() => summary.open(navigation)}>
      {photo ? (
        <PhotoView photo={photo} style={styles.square} />
      ) : (
        <WordsSquare icon={summary.icon} tint={summary.tint} words={firstWordsOf(memory)} />
      )}
      <AppText variant="label" numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={styles.facts}>
        <EntryMarks isPrivate={story.space === 'personal'} />
        <AppText
          variant="caption"
          numberOfLines={story.rejection ? undefined : 2}
          style={styles.shrinks}
        >
          {story.rejection ? rejectionText(story.rejection) : facts}
        </AppText>
      </View>
      {partner && (
        <AppText variant="caption" numberOfLines={1}>
          by {partner.displayName}
        </AppText>
      )}
    </Tappable>
  );
}

function WordsSquare({
  icon,
  tint,
  words,
}: Pick<EntrySummary, 'icon' | 'tint'> & { words: string }) {
  const colors = useColors();
  const { fill, border, ink } = tintRoles(tint);
  const tinted = { backgroundColor: colors[fill], borderColor: colors[border] };
  return (
    <View style={[styles.square, styles.paper, tinted]}>
      <Icon name={icon} size={words ? 16 : 32} color={ink} />
      {words ? (
        <AppText
          variant="caption"
          color="ink"
          align="center"
          numberOfLines={3}
          style={styles.words}
        >
          {words}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { width: '100%', aspectRatio: 1, borderRadius: radius.tile, overflow: 'hidden' },
  paper: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
  },
  words: { alignSelf: 'stretch', fontFamily: fonts.serifItalic },
  title: { marginTop: space.xs + 2, lineHeight: 18 },
  facts: { flexDirection: 'row', gap: space.xs, marginTop: 2 },
  shrinks: { flexShrink: 1 },
});
