import type { BookDraft } from '@plumlet/core/records/bookDraft';

import { IconButton } from '../../components/IconButton';
import { useOpenBook } from '../../contexts/BookContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useObservable } from '../../hooks/useObservable';
import { useQuickAction } from '../../hooks/useQuickAction';
import { changedFields } from '../../services/book/draftChange';
import type { Change } from '../../services/book/OpenBook';

const NAMES: Record<keyof BookDraft, string> = {
  title: 'the title',
  dedication: 'the dedication',
  style: 'the style',
  theme: 'the colours',
  format: 'the format',
  span: 'the span',
  length: 'the length',
  coverPhotoId: 'the cover’s picture',
  gardenOnCover: 'the cover’s picture',
  chapters: 'a chapter’s tick',
  leftOutIds: 'what is left out',
  keptPhotoIds: 'what is left out',
  addedPrivateIds: 'a private memory’s tick',
  fullPagePhotoIds: 'a photo’s size',
  arrangements: 'a layout',
  crops: 'a crop',
  voicesInPrint: 'the printed codes',
  dateOrder: 'the dates',
  clock: 'the times',
};

/** It says what it undid, since that may be on another page or tab. */
export function UndoButton() {
  const openBook = useOpenBook();
  const showSnackbar = useSnackbar();
  const last = useObservable(openBook.state).changes.at(-1);
  const undo = useQuickAction(async (change: Change) => {
    await openBook.undo(change);
    const names = new Set(changedFields(change).map((field) => NAMES[field]));
    showSnackbar(`Changed back: ${[...names].join(' and ')}`);
  });
  return (
    <IconButton
      icon="arrow-undo-outline"
      label="Undo the last change"
      disabled={!last}
      onPress={() => last && undo(last)}
    />
  );
}
