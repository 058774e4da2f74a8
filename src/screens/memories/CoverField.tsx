import type { JournalChapter } from '@plumlet/core/family/journals';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/Field';
import { ChapterPicture } from '../../components/garden/ChapterPicture';
import { Icon } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { PhotoView } from '../../components/PhotoView';
import { RecyclingList } from '../../components/RecyclingList';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readCoverChoices } from '../../services/journal/chapterContents';
import { STORY_KINDS } from '../../services/journal/stories';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { PHOTO_CORNER, radius, space } from '../../styles/tokens';

interface Props {
  chapter: JournalChapter;
  value: string | null;
  onChange: (coverId: string | null) => void;
}

export function CoverField({ chapter, value, onChange }: Props) {
  const styles = useStyles(themedStyles);
  const { dateWords } = useFamily();
  const journal = useJournal();
  const query = useStoreQuery({
    key: ['coverChoices', chapter, journal],
    topics: STORY_KINDS,
    keepsPrevious: true,
    read: ({ database }) => readCoverChoices(database, journal, chapter),
  });

  return (
    <Loaded query={query}>
      {(choices) =>
        choices.length === 0 ? (
          <Field
            label="Cover"
            hint="Any photo in this chapter that isn’t private can be its cover."
          >
            <ChapterPicture chapter={chapter} style={styles.photo} />
          </Field>
        ) : (
          <Field
            label="Cover"
            hint={
              choices.some(({ coverId }) => coverId === value)
                ? 'Tap it again to leave the choice to us.'
                : 'Tap a photo to choose it. Private photos aren’t offered.'
            }
          >
            <View style={styles.strip}>
              <RecyclingList
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.choices}
                data={choices}
                keyExtractor={({ coverId }) => coverId}
                renderItem={({ item: { coverId, photoId, memory }, index }) => (
                  <Choice
                    photoId={photoId}
                    label={`Photo ${index + 1}, from ${headlineOf(memory, dateWords)}`}
                    isChosen={coverId === value}
                    onPress={() => onChange(coverId === value ? null : coverId)}
                  />
                )}
              />
            </View>
          </Field>
        )
      }
    </Loaded>
  );
}

interface ChoiceProps {
  photoId: string;
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

function Choice({ photoId, label, isChosen, onPress }: ChoiceProps) {
  const styles = useStyles(themedStyles);
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      <PhotoView id={photoId} style={styles.photo} />
      {isChosen && (
        <View style={styles.tick}>
          <Icon name="checkmark" size={16} color="onAction" />
        </View>
      )}
    </Tappable>
  );
}

const PHOTO_SIZE = 124;
const RING = 5;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    strip: { height: PHOTO_SIZE + 2 * RING, marginHorizontal: -space.gutter },
    choices: { paddingHorizontal: space.gutter - RING },
    choice: {
      padding: 2,
      borderWidth: RING - 2,
      borderColor: 'transparent',
      borderRadius: radius.tile + RING,
    },
    chosen: { borderColor: colors.action },
    photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radius.tile },
    tick: {
      ...PHOTO_CORNER,
      padding: space.xs,
      borderRadius: radius.round,
      backgroundColor: colors.action,
    },
  });
