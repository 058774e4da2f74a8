import { agesIn } from '@plumlet/core/family/labels';
import type { Memory } from '@plumlet/core/records/memory';
import { excerptOf, type ExcerptPart } from '@plumlet/core/search/excerpt';
import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { Keyboard, StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { factLine, whenBeneath } from '../../components/entries/byline';
import { EntryMarks } from '../../components/entries/EntryMarks';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { summarize } from '../../components/entries/summarize';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { passagesOf } from '../../services/journal/search';
import { memoryOf, type Story } from '../../services/journal/stories';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

export function SearchResult({ story, terms }: { story: Story; terms: string[] }) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const family = useFamily();
  const memory = memoryOf(story);
  const summary = summarize(story, family);
  const match = firstMatchIn(memory, terms);
  // An untitled memory's first words aren't repeated above an excerpt of them.
  const title = match ? titleOf(memory, family.dateWords) : summary.title;
  const titleParts = excerptOf(memory.title, terms) ?? [{ text: title, isMatch: false }];

  function open() {
    Keyboard.dismiss();
    summary.open(navigation);
  }

  return (
    <Tappable onPress={open} style={styles.result}>
      <EntryPicture {...summary} photoId={match?.photoId ?? summary.photoId} size={56} />
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          <Highlighted parts={titleParts} />
        </AppText>
        {match && (
          <AppText numberOfLines={2}>
            <Highlighted parts={match.parts} />
          </AppText>
        )}
        <AppText variant="caption">
          {factLine(whenBeneath(title, memory.occurredAt, family), agesIn(family.journals, memory))}
        </AppText>
      </View>
      <EntryMarks isSpecial={memory.special} isPrivate={story.space === 'personal'} />
    </Tappable>
  );
}

function firstMatchIn(memory: Memory, terms: string[]) {
  for (const { text, photoId } of passagesOf(memory)) {
    const parts = excerptOf(text, terms);
    if (parts) return { parts, photoId };
  }
  return null;
}

function Highlighted({ parts }: { parts: ExcerptPart[] }) {
  const styles = useStyles(themedStyles);
  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    result: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.md,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    words: { flex: 1, gap: 2 },
    match: { backgroundColor: colors.yellowBorder },
  });
