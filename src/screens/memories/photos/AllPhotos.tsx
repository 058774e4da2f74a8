import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { SHOW_EARLIER } from '../../../components/EarlierButton';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { useJournal } from '../../../contexts/JournalContext';
import { useStoreQuery } from '../../../hooks/useStoreQuery';
import { readChapterIdsWithPhotos } from '../../../services/journal/allPhotos';
import { STORY_KINDS } from '../../../services/journal/stories';
import { ChapterJump } from './ChapterJump';
import { Grid } from './Grid';

/** Every photo of the open journal, by chapter. */
export function AllPhotos() {
  const journal = useJournal();
  const query = useStoreQuery({
    key: ['chaptersWithPhotos', journal.id, journal.dates],
    topics: STORY_KINDS,
    read: ({ database }) => readChapterIdsWithPhotos(database, journal),
  });
  return <Loaded query={query}>{(ids) => <PhotosByChapter chapterIds={ids} />}</Loaded>;
}

function PhotosByChapter({ chapterIds }: { chapterIds: string[] }) {
  const navigation = useNavigation();
  const { chapters } = useJournal();
  const [jump, setJump] = useState<{ count: number; chapterId?: string }>({ count: 0 });
  const [showsEnded, setShowsEnded] = useState(false);
  const newestFirst = useMemo(
    () => chapters.filter(({ topic }) => showsEnded || topic !== ENDED_PREGNANCY.topic).reverse(),
    [chapters, showsEnded],
  );
  const withPhotos = chapters.filter(({ id }) => chapterIds.includes(id)).reverse();
  const shown = withPhotos.filter((chapter) => newestFirst.includes(chapter));
  const heldBack = withPhotos.find((chapter) => !newestFirst.includes(chapter));

  const jumpTo = (chapterId: string) => setJump({ count: jump.count + 1, chapterId });
  const showEarlier =
    heldBack &&
    (() => {
      setShowsEnded(true);
      jumpTo(heldBack.id);
    });

  if (shown.length === 0) {
    const catchUp = { label: 'Bring in photos', onPress: () => navigation.navigate('CatchUp') };
    return (
      <EmptyState
        icon="images-outline"
        tint="teal"
        message="The photos that you keep gather here, chapter by chapter."
        action={showEarlier ? { label: SHOW_EARLIER, onPress: showEarlier } : catchUp}
      />
    );
  }
  return (
    <>
      <Grid
        key={jump.count}
        chapters={newestFirst}
        startId={jump.chapterId}
        onShowEarlier={showEarlier}
      />
      {shown.length > 1 && <ChapterJump chapters={shown} onJump={jumpTo} />}
    </>
  );
}
