import { photosOn } from '@plumlet/core/book/checkVolume';
import { withLayout, withListed } from '@plumlet/core/book/draftEdits';
import type { LayoutChoice, Page, PhotoItem } from '@plumlet/core/book/types';
import { isBirthStoryId } from '@plumlet/core/records/ids';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Chip } from '../../../components/Chip';
import { ChipStrip } from '../../../components/ChipStrip';
import { useFamily } from '../../../contexts/FamilyContext';
import type { LaidOut } from '../../../services/book/OpenBook';
import { canMoveCrop, fillsItsPage } from '../../../services/book/photoRoom';
import type { Subject } from '../../../services/book/spreads';
import { space } from '../../../styles/tokens';
import { useEditBookDraft } from '../useBook';
import { LayoutPicker } from './LayoutPicker';
import { PageActions } from './PageActions';
import { useLeaveOut } from './useLeaveOut';

const LONGEST_NAME = 32;

interface Props {
  laidOut: LaidOut;
  page: Page;
  memoryId: string;
  photo?: PhotoItem;
  /** The screen then stays with it, to whichever page a change moves it. */
  onSubject: (subject: Subject) => void;
}

/** The changes to the memory and the photo that are chosen on a page. */
export function MemoryTools({ laidOut: { book, input }, page, memoryId, photo, onSubject }: Props) {
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const editBookDraft = useEditBookDraft();
  const leaveOut = useLeaveOut();
  const { arrangements, fullPagePhotoIds } = input.draft;
  const recordOf = (id: string) => input.memories.find((memory) => memory.id === id);
  const isStory = isBirthStoryId(memoryId);
  const mayEdit = isStory || recordOf(memoryId)?.authorId === input.makerId;
  // A chapter's opening page only borrows its photo from a memory.
  const isOwnPage = page.kind === 'memories';

  function nameOf(id: string) {
    const record = recordOf(id);
    const letters = [...(record ? headlineOf(record.data, dateWords) : 'The birth story')];
    return letters.slice(0, LONGEST_NAME).join('') + (letters.length > LONGEST_NAME ? '…' : '');
  }

  function chooseLayout({ variant, pages }: LayoutChoice) {
    const own = pages.flatMap(photosOn).filter((each) => each.memoryId === memoryId);
    const followed = own.find(({ photoId }) => photoId === photo?.photoId) ?? own[0];
    onSubject({ memoryId, photoId: followed?.photoId });
    editBookDraft((draft) => withLayout(draft, memoryId, variant));
  }

  function setWholePage(photoId: string, hasPage: boolean) {
    onSubject({ memoryId, photoId });
    editBookDraft((draft) => withListed(draft, 'fullPagePhotoIds', photoId, hasPage));
  }

  function leaveOutHere(id: string) {
    onSubject({ memoryId, photoId: photo?.photoId });
    leaveOut(id);
  }

  function openMemory() {
    onSubject({ memoryId });
    if (isStory) navigation.navigate('BirthStoryEditor', { id: memoryId });
    else navigation.navigate(mayEdit ? 'MemoryEditor' : 'Memory', { id: memoryId });
  }

  function photoActions(chosen: PhotoItem) {
    const hasPage = fullPagePhotoIds?.includes(chosen.photoId) ?? false;
    return (
      <PageActions
        tint="teal"
        actions={[
          isOwnPage &&
            (hasPage || !fillsItsPage(chosen, page)) && {
              icon: hasPage ? 'contract-outline' : 'expand-outline',
              label: hasPage ? 'Back to its usual size' : 'Give it the whole page',
              onPress: () => setWholePage(chosen.photoId, !hasPage),
            },
          canMoveCrop(chosen) && {
            icon: 'crop-outline',
            label: 'Move the crop',
            onPress() {
              onSubject({ memoryId, photoId: chosen.photoId });
              navigation.navigate('BookCrop', { photo: chosen });
            },
          },
          {
            icon: 'eye-off-outline',
            label: 'Leave the photo out',
            onPress: () => leaveOutHere(chosen.photoId),
          },
        ]}
      />
    );
  }

  if (!isOwnPage) return photo && photoActions(photo);
  return (
    <>
      {page.memoryIds.length > 1 ? (
        <View style={styles.edgeToEdge}>
          <ChipStrip>
            {page.memoryIds.map((id) => (
              <Chip
                key={id}
                label={nameOf(id)}
                selected={id === memoryId}
                onPress={() => onSubject({ memoryId: id })}
              />
            ))}
          </ChipStrip>
        </View>
      ) : (
        <AppText variant="strong">{nameOf(memoryId)}</AppText>
      )}
      <LayoutPicker
        key={memoryId}
        book={book}
        memoryId={memoryId}
        variant={arrangements?.find(({ id }) => id === memoryId)?.variant}
        onChoose={chooseLayout}
      />
      {photo && photoActions(photo)}
      <PageActions
        tint="violet"
        actions={[
          {
            icon: mayEdit ? 'create-outline' : 'reader-outline',
            label: mayEdit ? 'Edit the memory' : 'Open the memory',
            onPress: openMemory,
          },
          {
            icon: 'eye-off-outline',
            label: 'Leave the memory out',
            onPress: () => leaveOutHere(memoryId),
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.gutter, marginVertical: -space.sm },
});
