import { photosOn } from '@plumlet/core/book/checkVolume';
import { withLayout, withListed } from '@plumlet/core/book/draftEdits';
import { type BookInput, type Page, type PhotoItem } from '@plumlet/core/book/types';
import { isBirthStoryId } from '@plumlet/core/records/ids';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Sheet } from '../../../components/Sheet';
import { useFamily } from '../../../contexts/FamilyContext';
import { useSnackbar } from '../../../contexts/SnackbarContext';
import type { BookDraftEdit } from '../../../services/book/journal';
import { placeName, type Subject } from '../../../services/book/spreads';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { PagePicture } from '../PagePicture';
import { PhotoChoice, PhotoChoices } from '../PhotoChoice';
import { useEditBookDraft } from '../useBook';
import { PageActions, type PageAction } from './PageActions';

interface PlacedMemory {
  memoryId: string;
}

const PICTURE_SIZE = 200;
const LONGEST_NAME = 40;
/** A crop that keeps more of its photo than this has no room to move. */
const NEARLY_WHOLE = 0.99;

interface Props {
  page: Page;
  input: BookInput;
  /** False while a change is still being laid out. */
  isCurrent: boolean;
  subject?: Subject;
  onSubject: (subject: Subject) => void;
  onClose: () => void;
}

export function PageSheet({ page, input, isCurrent, subject, onSubject, onClose }: Props) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const editBookDraft = useEditBookDraft();
  const showSnackbar = useSnackbar();

  const memories = page.memoryIds.map((memoryId) => ({ memoryId }));
  const memory = memories.find(({ memoryId }) => memoryId === subject?.memoryId) ?? memories[0];
  const photos = photosOn(page);
  const photo =
    photos.find(({ photoId }) => photoId === subject?.photoId) ??
    photos.find(({ memoryId }) => memoryId === memory?.memoryId);
  const recordOf = (memoryId: string) => input.memories.find(({ id }) => id === memoryId);

  function nameOf({ memoryId }: PlacedMemory) {
    const record = recordOf(memoryId);
    const letters = [...(record ? headlineOf(record.data, dateWords) : 'The birth story')];
    return letters.slice(0, LONGEST_NAME).join('') + (letters.length > LONGEST_NAME ? '…' : '');
  }

  /** The sheet stays with what was changed, to whichever page that moves. */
  function change(changed: Subject, edit: BookDraftEdit) {
    onSubject(changed);
    editBookDraft(edit);
  }

  function leaveOut(id: string) {
    const setLeftOut = (isOut: boolean) =>
      editBookDraft((draft) => withListed(draft, 'leftOutIds', id, isOut));
    onClose();
    setLeftOut(true);
    showSnackbar('Left out of the book. It’s still in your journal.', async () =>
      setLeftOut(false),
    );
  }

  function memoryActions(placed: PlacedMemory): PageAction[] {
    const { memoryId } = placed;
    const isStory = isBirthStoryId(memoryId);
    const mayEdit = isStory || recordOf(memoryId)?.authorId === input.makerId;
    return [
      {
        icon: 'shuffle-outline',
        label: 'Try another layout',
        onPress: () => change({ memoryId }, (draft) => withLayout(draft, memoryId, 3)),
      },
      {
        icon: 'create-outline',
        label: mayEdit ? 'Edit the memory' : 'Your partner edits this',
        disabled: !mayEdit,
        onPress() {
          onClose();
          if (isStory) navigation.navigate('BirthStoryEditor', { id: memoryId });
          else navigation.navigate('MemoryEditor', { id: memoryId });
        },
      },
      { icon: 'eye-off-outline', label: 'Leave the memory out', onPress: () => leaveOut(memoryId) },
    ];
  }

  function photoActions(chosen: PhotoItem): PageAction[] {
    const { memoryId, photoId, crop } = chosen;
    const hasPage = input.draft.fullPagePhotoIds?.includes(photoId) ?? false;
    return [
      {
        icon: hasPage ? 'contract-outline' : 'expand-outline',
        label: hasPage ? 'Back to its usual size' : 'Give it the whole page',
        onPress: () =>
          change({ memoryId, photoId }, (draft) =>
            withListed(draft, 'fullPagePhotoIds', photoId, !hasPage),
          ),
      },
      {
        icon: 'crop-outline',
        label: 'Move the crop',
        disabled: Math.min(crop.width, crop.height) > NEARLY_WHOLE,
        onPress() {
          onClose();
          navigation.navigate('BookCrop', { photo: chosen });
        },
      },
      { icon: 'eye-off-outline', label: 'Leave the photo out', onPress: () => leaveOut(photoId) },
    ];
  }

  return (
    <Sheet title={placeName(page.number)} onClose={onClose}>
      <View aria-busy={!isCurrent} style={[styles.picture, !isCurrent && styles.changing]}>
        <PagePicture canvas={page} width={PICTURE_SIZE} />
      </View>

      {memories.length > 1 ? (
        <ChipGroup>
          {memories.map((placed) => (
            <Chip
              key={placed.memoryId}
              label={nameOf(placed)}
              selected={placed === memory}
              onPress={() => onSubject({ memoryId: placed.memoryId })}
            />
          ))}
        </ChipGroup>
      ) : (
        <AppText variant="strong">
          {memory ? nameOf(memory) : 'These words open the chapter. Edit them under Memories.'}
        </AppText>
      )}
      {memory && <PageActions tint="violet" actions={memoryActions(memory)} />}

      {(photos.length > 1 || photos[0] !== photo) && (
        <PhotoChoices>
          {photos.map(({ memoryId, photoId }, index) => (
            <PhotoChoice
              key={photoId}
              id={photoId}
              role="radio"
              label={`Photo ${index + 1} of ${photos.length}`}
              isChosen={photoId === photo?.photoId}
              onPress={() => onSubject({ memoryId, photoId })}
            />
          ))}
        </PhotoChoices>
      )}
      {photo && <PageActions tint="teal" actions={photoActions(photo)} />}
    </Sheet>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    picture: { alignSelf: 'center', marginBottom: space.xs, boxShadow: shadows(colors).book },
    changing: { opacity: 0.5 },
  });
