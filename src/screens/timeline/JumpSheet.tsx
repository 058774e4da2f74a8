import { briefChapterDates } from '@plumlet/core/family/briefChapterDates';
import { View } from 'react-native';

import { factLine } from '../../components/entries/byline';
import { Loaded } from '../../components/Loaded';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import { useShelf } from '../../hooks/useShelf';
import { ChapterRow } from '../memories/ChapterRow';

interface Props {
  onJump: (chapterId: string) => void;
  onClose: () => void;
}

export function JumpSheet({ onJump, onClose }: Props) {
  const { dateWords } = useFamily();
  function jumpTo(chapterId: string) {
    onJump(chapterId);
    onClose();
  }

  return (
    <Sheet title="Jump to a chapter" onClose={onClose}>
      <View>
        <Loaded query={useShelf()}>
          {(shelf) =>
            shelf.map(({ chapter, photoId }) => (
              <ChapterRow
                key={chapter.id}
                chapter={chapter}
                photoId={photoId}
                detail={factLine(chapter.label, briefChapterDates(chapter, dateWords))}
                onPress={() => jumpTo(chapter.id)}
              />
            ))
          }
        </Loaded>
      </View>
    </Sheet>
  );
}
