import type { Place } from '@plumlet/core/book/checkVolume';
import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps } from 'react';

import type { Concern, Finding } from '../../../services/book/concerns';
import type { Bookmark, OpenPlace, Subject } from '../../../services/book/spreads';
import { BookFrame } from '../BookFrame';
import { OrderButtons } from '../ordering/OrderButtons';
import type { LaidOut } from '../useBook';
import { ConcernCards, FindingsSheet } from './Concerns';
import { EmptyBookButton, EmptyBookNotice } from './EmptyBook';
import { FormatCard, FormatSheet } from './Format';
import { PageSheet } from './PageSheet';
import { PageZoom } from './PageZoom';
import { SpreadPager } from './SpreadPager';
import { useConcerns } from './useConcerns';
import { VolumeChips } from './VolumeChips';

interface Props extends LaidOut {
  frame: Pick<ComponentProps<typeof BookFrame>, 'tab' | 'onTab' | 'menu'>;
  /** False while a change is still being laid out. */
  isCurrent: boolean;
  place: OpenPlace;
  subject?: Subject;
  onTurn: (bookmark: Bookmark) => void;
}

type Overlay = 'zoom' | 'page' | 'format' | Concern['kind'];

export function Preview({ book, input, frame, isCurrent, place, subject, onTurn }: Props) {
  const navigation = useNavigation();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const { volume } = place;
  const concerns = useConcerns(volume, input);

  const close = () => setOverlay(null);
  const pageAt = (page: Place) => (page === 'cover' ? undefined : volume.pages[page - 1]);
  const turnTo = (page: Place, subject?: Subject) =>
    onTurn({ volume: volume.number, page, subject });

  /** Leads to wherever this kind of page is changed. */
  function change(page: Place, subject?: Subject) {
    const { kind = 'title', chapterId } = pageAt(page) ?? {};
    turnTo(page, kind === 'memories' ? subject : undefined);
    close();
    if (kind === 'memories') setOverlay('page');
    else if (chapterId) navigation.navigate('BookChapter', { id: chapterId });
    else if (kind === 'ruled' || kind === 'last') setOverlay('format');
    else frame.onTab(kind === 'contents' ? 'chapters' : 'cover');
  }

  const showFinding = (finding: Finding) => change(finding.page, finding.subject);

  function showConcern({ kind, findings: [first, second] }: Concern) {
    if (first && !second) showFinding(first);
    else setOverlay(kind);
  }

  if (overlay === 'zoom') return <PageZoom {...place} onTurn={turnTo} onClose={close} />;

  const isEmpty = volume.pages.every(({ chapterId }) => !chapterId);
  const openPage = pageAt(place.page);
  const openConcern = concerns.find(({ kind }) => kind === overlay);
  const footer = isEmpty ? (
    <EmptyBookButton input={input} onChapters={() => frame.onTab('chapters')} />
  ) : (
    <OrderButtons
      volume={volume}
      input={input}
      isCurrent={isCurrent}
      concerns={concerns}
      onConcern={showConcern}
    />
  );
  const hero = (
    <SpreadPager {...place} onTurn={turnTo} onPress={change} onZoom={() => setOverlay('zoom')}>
      <VolumeChips
        book={book}
        chosen={volume}
        onChoose={({ number }) => onTurn({ volume: number, page: 'cover' })}
      />
    </SpreadPager>
  );

  return (
    <BookFrame {...frame} hero={hero} footer={footer}>
      {isEmpty && <EmptyBookNotice input={input} />}
      <ConcernCards concerns={concerns} onPress={showConcern} />
      <FormatCard volume={volume} input={input} onPress={() => setOverlay('format')} />

      {overlay === 'format' && <FormatSheet book={book} volume={volume} onClose={close} />}
      {openConcern && <FindingsSheet concern={openConcern} onPress={showFinding} onClose={close} />}
      {overlay === 'page' && openPage && (
        <PageSheet
          page={openPage}
          input={input}
          isCurrent={isCurrent}
          subject={subject}
          onSubject={(next) => turnTo(openPage.number, next)}
          onClose={close}
        />
      )}
    </BookFrame>
  );
}
