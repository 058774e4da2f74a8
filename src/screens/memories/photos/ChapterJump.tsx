import { EARLIEST_DAY, type Chapter } from '@plumlet/core/family/chapters';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../../styles/tokens';

interface Props {
  chapters: Chapter[];
  onJump: (chapterId: string) => void;
}

/** The year that it began in. The first chapter has no beginning, and goes by its end. */
const yearOf = ({ from, to }: Chapter) => (from === EARLIEST_DAY ? to : from).slice(0, 4);

/** Floats over the grid, and leads to any chapter of any year in two taps. */
export function ChapterJump({ chapters, onJump }: Props) {
  const styles = useStyles(themedStyles);
  const [isOpen, setOpen] = useState(false);
  function jumpTo(chapterId: string) {
    setOpen(false);
    onJump(chapterId);
  }

  return (
    <>
      <Button
        label="Jump to"
        icon="calendar-outline"
        onPress={() => setOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <Sheet title="Jump to a chapter" onClose={() => setOpen(false)}>
          {[...new Set(chapters.map(yearOf))].map((year) => (
            <View key={year} style={styles.year}>
              <AppText variant="eyebrow" role="heading">
                {year}
              </AppText>
              <ChipGroup>
                {chapters
                  .filter((chapter) => yearOf(chapter) === year)
                  .map(({ id, label }) => (
                    <Chip key={id} label={label} onPress={() => jumpTo(id)} />
                  ))}
              </ChipGroup>
            </View>
          ))}
        </Sheet>
      )}
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: space.gutter,
      bottom: space.lg,
      minHeight: TOUCH_SIZE,
      borderRadius: radius.round,
      boxShadow: shadows(colors).raised,
    },
    year: { gap: space.xs },
  });
