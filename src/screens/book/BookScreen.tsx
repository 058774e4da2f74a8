import { useState } from 'react';

import { openAt } from '../../services/book/spreads';
import { BookFrame, type BookTab } from './BookFrame';
import { BookMenu } from './BookMenu';
import { BookWait } from './BookWait';
import { ChaptersTab } from './choices/ChaptersTab';
import { CoverTab } from './choices/CoverTab';
import { Summary } from './choices/Summary';
import { Preview } from './preview/Preview';
import { useBook, useStartingDateStyle } from './useBook';

export function BookScreen() {
  const [tab, setTab] = useState<BookTab>('preview');
  useStartingDateStyle();
  const state = useBook();
  const { beginning, contents, laidOut, bookmark, error } = state;
  const place = laidOut && openAt(laidOut.book, bookmark);
  const menu = <BookMenu place={tab === 'preview' ? place : undefined} />;
  const frame = { tab, onTab: setTab, menu };

  const shown = place ?? (beginning && { volume: beginning, page: bookmark.page });
  if (tab === 'preview' && shown && !error) {
    return <Preview frame={frame} state={state} place={shown} />;
  }
  if (tab === 'preview' || !contents || error) {
    return (
      <BookFrame {...frame}>
        <BookWait state={state} />
      </BookFrame>
    );
  }

  const summary = contents.chapters.length > 0 && <Summary state={state} />;
  if (tab === 'cover') {
    return <CoverTab frame={{ ...frame, footer: summary }} contents={contents} />;
  }
  return (
    <BookFrame {...frame} footer={summary}>
      <ChaptersTab contents={contents} laidOut={laidOut} />
    </BookFrame>
  );
}
