import { letterPartsOf, type Memory } from '@plumlet/core/records/memory';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { storyBackgrounds } from '../../components/entries/StoryCard';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

type Words = Pick<Memory, 'type' | 'text' | 'greeting' | 'signOff'>;

/** What was written, in the book's serif. A letter or a moment is shown on a card. */
export function MemoryWords({ memory }: { memory: Words }) {
  const backgrounds = useStyles(storyBackgrounds);
  const { type } = memory;
  const { greeting, signOff } = letterPartsOf(memory);
  // One view for each paragraph: iOS draws nothing of a text that is taller than a layer can be.
  const paragraphs = memory.text
    .trim()
    .split(/\n\s*\n/)
    .filter(Boolean);
  if (!greeting && !signOff && paragraphs.length === 0) return null;

  const words = (
    <>
      {greeting ? (
        <AppText variant="letter" style={styles.italic}>
          {greeting}
        </AppText>
      ) : null}
      {paragraphs.map((paragraph, index) => (
        <AppText key={index} variant="letter" selectable>
          {paragraph}
        </AppText>
      ))}
      {signOff ? (
        <AppText variant="letter" align="right" style={styles.italic}>
          {signOff}
        </AppText>
      ) : null}
    </>
  );
  if (type === 'photo' || type === 'voice') return words;
  return <Card style={[styles.card, backgrounds[type]]}>{words}</Card>;
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.gutter },
  italic: { fontFamily: fonts.serifItalic },
});
