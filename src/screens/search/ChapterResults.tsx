import { countOf } from '@plumlet/core/calendar/wording';
import { journalLabel } from '@plumlet/core/family/labels';
import type { SearchableChapter } from '@plumlet/core/search/chapters';
import { excerptOf } from '@plumlet/core/search/excerpt';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { factLine } from '../../components/entries/byline';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { useFamily } from '../../contexts/FamilyContext';
import { PICTURE_SIZE, ResultRow } from './ResultRow';

/** A letter or two is in most titles, and would push the memories out of sight. */
const SHOWN_AT_FIRST = 2;

interface Props {
  found: SearchableChapter[];
  terms: string[];
  onOpen: (chapter: SearchableChapter) => void;
}

export function ChapterResults({ found, terms, onOpen }: Props) {
  const { journals } = useFamily();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? found : found.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((result) => {
        const { chapter, journal } = result;
        return (
          <ResultRow
            key={chapter.id}
            picture={<EntryPicture icon="book-outline" tint="violet" size={PICTURE_SIZE} />}
            title={excerptOf(chapter.title, terms) ?? chapter.title}
            excerpt={excerptOf(chapter.opening ?? '', terms)}
            facts={factLine(
              'Chapter',
              chapter.label,
              journals.length > 1 && journalLabel(journal, journals),
            )}
            onOpen={() => onOpen(result)}
          />
        );
      })}
      {shown.length < found.length && (
        <Button
          tone="quiet"
          label={`Show ${countOf(found.length - shown.length, 'more chapter')}`}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
