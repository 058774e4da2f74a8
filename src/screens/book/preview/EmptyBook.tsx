import { ENDED_PREGNANCY } from '@plumlet/core/family/chapterOutlines';
import { stageOf } from '@plumlet/core/family/stage';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { Contents } from '../../../services/book/choices';

/** In a later pregnancy the book is the new baby's, and says nothing of the earlier chapter. */
const leavesOutEndedPregnancy = ({ input, chapters }: Contents) =>
  stageOf(input.dates) === 'trying' &&
  chapters.some(({ chapter, isTicked }) => chapter.topic === ENDED_PREGNANCY.topic && !isTicked);

export function EmptyBookNotice({ contents }: { contents: Contents }) {
  return (
    <Notice tint="violet" icon="leaf-outline">
      {leavesOutEndedPregnancy(contents)
        ? 'Your memories are safe in their own chapter. It joins the book only if you tick it.'
        : 'No memories are in the book yet. Each one that you add or tick finds its own page here.'}
    </Notice>
  );
}

export function EmptyBookButton({
  contents,
  onChapters,
}: {
  contents: Contents;
  onChapters: () => void;
}) {
  const navigation = useNavigation();
  return leavesOutEndedPregnancy(contents) ? (
    <Button tone="soft" label="Choose the chapters" onPress={onChapters} />
  ) : (
    <Button
      icon="add"
      label="Add a memory"
      onPress={() => navigation.navigate('MemoryEditor', {})}
    />
  );
}
