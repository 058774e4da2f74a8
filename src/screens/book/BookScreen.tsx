import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Loaded } from '../../components/Loaded';
import { openAt, type Bookmark } from '../../services/book/spreads';
import { space } from '../../styles/tokens';
import { BookFrame, type BookTab } from './BookFrame';
import { BookMenu } from './BookMenu';
import { ChapterChoices } from './choices/ChapterChoices';
import { CoverChoices, FrontCover } from './choices/CoverChoices';
import { DateChoices } from './choices/DateChoices';
import { Preview } from './preview/Preview';
import { Progress } from './Progress';
import { useBookInput, useLaidOutBook, useStartingDateStyle } from './useBook';

export function BookScreen() {
  const [tab, setTab] = useState<BookTab>('preview');
  const [bookmark, setBookmark] = useState<Bookmark>({ volume: 1, page: 'cover' });
  const query = useBookInput();
  const input = query.data;
  useStartingDateStyle(input);
  // Ticking chapters and memories shows no page, so it never waits for a layout.
  const showsPages = useIsFocused() && tab !== 'chapters';
  const { laidOut, progress } = useLaidOutBook(showsPages ? input : undefined);
  const place = laidOut && openAt(laidOut.book, bookmark);
  const frame = { tab, onTab: setTab, menu: <BookMenu place={tab === 'preview' ? place : null} /> };

  if (tab === 'chapters' && input) {
    return (
      <BookFrame {...frame}>
        <ChapterChoices input={input} />
      </BookFrame>
    );
  }
  if (!input || !laidOut || !place) {
    return (
      <BookFrame {...frame}>
        <Loaded query={query}>{() => <LayingOut progress={progress} />}</Loaded>
      </BookFrame>
    );
  }
  if (tab === 'cover') {
    return (
      <BookFrame {...frame} hero={<FrontCover volume={place.volume} />}>
        <CoverChoices volume={place.volume} draft={input.draft} />
        <DateChoices draft={input.draft} />
      </BookFrame>
    );
  }
  return (
    <Preview
      {...laidOut}
      frame={frame}
      isCurrent={laidOut.input === input}
      place={place}
      subject={bookmark.subject}
      onTurn={setBookmark}
    />
  );
}

function LayingOut({ progress }: { progress: number }) {
  return (
    <View style={styles.waiting}>
      <Progress name="Laying out your pages…" progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
