import { closingPageId } from '@plumlet/core/book/pages/closingPages';
import type { ClosingPage, Page, Volume } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import type { ChapterChoice } from '../../../services/book/choices';
import { CLOSING_PAGE_WORDS, isClosingPage } from '../closingPages';
import { whyRuled } from '../preview/Format';
import { useLeaveOut } from './useLeaveOut';

interface Props {
  volume: Volume;
  page: Page;
  chapters: ChapterChoice[];
}

/** Where the rest of a page is changed, or else why it is there. */
export function PageLinks({ volume, page: { kind, chapterId }, chapters }: Props) {
  const choice = chapters.find(({ chapter }) => chapter.id === chapterId);
  if (choice) return <ChapterLinks {...choice} />;
  if (kind === 'title' || kind === 'dedication') return <TitleLinks />;
  if (isClosingPage(kind)) return <ClosingLinks kind={kind} />;
  if (kind === 'ruled') return <Notice icon="pencil-outline">{whyRuled(volume)}</Notice>;
  if (kind === 'filler') {
    return (
      <Notice icon="pencil-outline">
        This page is yours to write on. It is here so that the next photo faces its words.
      </Notice>
    );
  }
  return <Notice>This page closes the book, and credits its typefaces.</Notice>;
}

function ChapterLinks({ chapter: { id, label } }: ChapterChoice) {
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <Row
        icon="text-outline"
        tint="violet"
        title="Edit the chapter"
        detail="Its title, opening words and cover photo"
        onPress={() => navigation.navigate('ChapterEditor', { id })}
      />
      <Row
        icon="checkmark-done-outline"
        title="Choose its memories"
        detail={label}
        onPress={() => navigation.navigate('BookChapter', { id })}
      />
    </Card>
  );
}

function TitleLinks() {
  const navigation = useNavigation();
  return (
    <Card padding="rows">
      <Row
        icon="text-outline"
        tint="violet"
        title="Title and dedication"
        onPress={() => navigation.navigate('BookWords')}
      />
      <Row
        icon="image-outline"
        title="Picture"
        detail="The same as on the cover"
        onPress={() => navigation.navigate('BookCoverPhoto')}
      />
    </Card>
  );
}

function ClosingLinks({ kind }: { kind: ClosingPage }) {
  const leaveOut = useLeaveOut('Left out. You can tick it again under Chapters.');
  return (
    <>
      {kind === 'months' && (
        <Notice icon="image-outline">
          Each month shows its chapter’s cover. Tap a photo to choose another.
        </Notice>
      )}
      <Card padding="rows">
        <Row icon="sparkles-outline" tint="yellow" {...CLOSING_PAGE_WORDS[kind]} />
        <Row
          icon="eye-off-outline"
          tint="violet"
          title="Leave this page out"
          onPress={() => leaveOut(closingPageId(kind))}
        />
      </Card>
    </>
  );
}
