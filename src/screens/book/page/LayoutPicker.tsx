import type { Book, LayoutChoice } from '@plumlet/core/book/types';
import { useDeferredValue, useMemo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Spinner } from '../../../components/Spinner';
import { Tappable } from '../../../components/Tappable';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';
import { PagePicture } from '../PagePicture';

const PAGE_SIZE = 84;

const lookOf = ({ pages }: LayoutChoice) => JSON.stringify(pages.map(({ items }) => items));

interface Props {
  book: Book;
  memoryId: string;
  /** From the draft. */
  variant?: number;
  onChoose: (choice: LayoutChoice) => void;
}

/** Each picture is the page that the layout would really give. */
export function LayoutPicker({ book, memoryId, variant, onChoose }: Props) {
  const styles = useStyles(themedStyles);
  // The pictures take a layout each, so the page above is drawn first.
  const pictured = useDeferredValue<Book | null>(book, null);
  const choices = useMemo(() => pictured?.layoutsOf(memoryId), [pictured, memoryId]);
  const looks = useMemo(() => new Set(choices?.map(lookOf)), [choices]);
  // A layout that was picked can always be given back.
  const hasAlternative = looks.size > (variant === undefined ? 1 : 0);
  if (!choices) return <Spinner aria-label="Loading" style={styles.awaited} />;
  if (!hasAlternative) return null;

  // One that no longer suits the memory has given way to the automatic one.
  const chosen = choices.find((choice) => choice.variant === variant) ?? choices[0];
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Layout"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.choices}
    >
      {choices.map((choice) => (
        <Tappable
          key={choice.name}
          role="radio"
          aria-checked={choice === chosen}
          onPress={() => onChoose(choice)}
          style={[styles.choice, choice === chosen && styles.chosen]}
        >
          <View style={styles.pages}>
            {choice.pages.map((page) => (
              <PagePicture key={page.number} canvas={page} width={PAGE_SIZE} />
            ))}
          </View>
          <AppText variant="caption" color={choice === chosen ? 'violetInk' : 'ink'}>
            {choice.name}
          </AppText>
        </Tappable>
      ))}
    </ScrollView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    awaited: { height: PAGE_SIZE + 39 },
    strip: { flexGrow: 0, marginHorizontal: -space.gutter },
    choices: { paddingHorizontal: space.gutter },
    choice: {
      alignItems: 'center',
      gap: space.xs,
      padding: space.xs + 2,
      borderWidth: 2,
      borderRadius: radius.field,
      borderColor: 'transparent',
    },
    chosen: { borderColor: colors.action, backgroundColor: colors.violetFill },
    pages: { flexDirection: 'row', borderWidth: 1, borderColor: colors.bookFold },
  });
