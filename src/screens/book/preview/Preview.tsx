import type { Place } from '@plumlet/core/book/checkVolume';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenBook } from '../../../contexts/BookContext';
import type { Concern, Finding } from '../../../services/book/concerns';
import type { BookState } from '../../../services/book/OpenBook';
import type { OpenPlace, Subject } from '../../../services/book/spreads';
import { BookFrame, type BookFrameProps } from '../BookFrame';
import { LayingOut } from '../BookWait';
import { OrderButtons } from '../ordering/OrderButtons';
import { ConcernCards, FindingsSheet } from './Concerns';
import { EmptyBookButton, EmptyBookNotice } from './EmptyBook';
import { FormatCard, FormatSheet } from './Format';
import { SpreadPager } from './SpreadPager';
import { useConcerns } from './useConcerns';
import { VolumeChips } from './VolumeChips';

interface Props {
  frame: Pick<BookFrameProps, 'tab' | 'onTab' | 'menu'>;
  state: BookState;
  /** In the book's beginning, until the whole of it is laid out. */
  place: OpenPlace;
}

export function Preview({ frame, state, place }: Props) {
  const navigation = useNavigation();
  const openBook = useOpenBook();
  const [sheet, setSheet] = useState<'format' | Concern['kind'] | null>(null);
  const { laidOut, isCurrent, progress } = state;
  const { volume } = place;
  const concerns = useConcerns(volume, laidOut?.input.draft);

  const close = () => setSheet(null);
  const turnTo = (page: Place, subject?: Subject) =>
    openBook.turnTo({ volume: volume.number, page, subject });

  function change(page: Place, subject?: Subject) {
    const hasOwnPlace = page !== 'cover' && volume.pages[page - 1]?.chapterId;
    turnTo(page, hasOwnPlace ? subject : undefined);
    close();
    if (page === 'cover') frame.onTab('cover');
    else navigation.navigate('BookPage');
  }

  const showFinding = (finding: Finding) => change(finding.page, finding.subject);

  function showConcern({ kind, findings: [first, second] }: Concern) {
    if (first && !second) showFinding(first);
    else setSheet(kind);
  }

  const hero = (
    <SpreadPager {...place} isWhole={laidOut !== undefined} onTurn={turnTo} onPress={change}>
      {laidOut && <VolumeChips book={laidOut.book} chosen={volume} />}
    </SpreadPager>
  );
  if (!laidOut) {
    const waiting = (
      <View style={styles.waiting}>
        <LayingOut progress={progress} />
      </View>
    );
    return <BookFrame {...frame} hero={hero} footer={waiting} />;
  }

  const isEmpty = volume.pages.every(({ chapterId }) => !chapterId);
  const openConcern = concerns.find(({ kind }) => kind === sheet);
  const footer = isEmpty ? (
    <EmptyBookButton contents={laidOut} onChapters={() => frame.onTab('chapters')} />
  ) : (
    <OrderButtons
      volume={volume}
      input={laidOut.input}
      isCurrent={isCurrent}
      concerns={concerns}
      onConcern={showConcern}
    />
  );
  return (
    <BookFrame {...frame} hero={hero} footer={footer}>
      {isEmpty && <EmptyBookNotice contents={laidOut} />}
      <ConcernCards concerns={concerns} onPress={showConcern} />
      <FormatCard
        volume={volume}
        input={laidOut.input}
        isCurrent={isCurrent}
        hasPrice={!isEmpty}
        onPress={() => setSheet('format')}
      />

      {sheet === 'format' && <FormatSheet volume={volume} onTab={frame.onTab} onClose={close} />}
      {openConcern && <FindingsSheet concern={openConcern} onPress={showFinding} onClose={close} />}
    </BookFrame>
  );
}

// About as tall as what takes its place, so that the pages above stay still.
const styles = StyleSheet.create({ waiting: { minHeight: 112, justifyContent: 'center' } });
