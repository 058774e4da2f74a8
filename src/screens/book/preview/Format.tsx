import { FORMATS, POINTS_PER_INCH } from '@plumlet/core/book/printProfile';
import type { Book, BookInput, Volume } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { countPrivateMemories } from '../../../services/book/concerns';

const FORMAT = `Hardcover, ${FORMATS.hardcover.pageSize / POINTS_PER_INCH} in square`;

const ruledCount = ({ pages }: Volume) => pages.filter(({ kind }) => kind === 'ruled').length;

interface CardProps {
  volume: Volume;
  input: BookInput;
  onPress?: () => void;
}

export function FormatCard({ volume, input, onPress }: CardProps) {
  const ruled = ruledCount(volume);
  const privateCount = countPrivateMemories(volume, input);
  const pages = `${volume.pages.length} pages${ruled > 0 ? `, ${ruled} ruled to write on` : ''}`;
  const privacy =
    privateCount > 0
      ? `with ${countOf(privateCount, 'private memory', 'private memories')}`
      : 'private memories left out';
  return (
    <Card padding="rows">
      <Row icon="book-outline" title={FORMAT} detail={`${pages} · ${privacy}`} onPress={onPress} />
    </Card>
  );
}

interface SheetProps {
  book: Book;
  volume: Volume;
  onClose: () => void;
}

export function FormatSheet({ book: { volumes }, volume, onClose }: SheetProps) {
  const ruled = ruledCount(volume);
  return (
    <Sheet title="About this book" onClose={onClose}>
      <View>
        <Row
          icon="book-outline"
          title={FORMAT}
          detail={`${volume.pages.length} pages in colour, printed from your full-size photos.`}
        />
        {volumes.length > 1 && (
          <Row
            icon="library-outline"
            tint="violet"
            title={`Volume ${volume.number} of ${volumes.length}`}
            detail={`A book holds up to ${FORMATS.hardcover.maxPages} pages. Each volume is saved or ordered by itself.`}
          />
        )}
        {ruled > 0 && (
          <Row
            icon="pencil-outline"
            tint="yellow"
            title={`${countOf(ruled, 'ruled page')} at the back`}
            detail={`Binding takes an even number of pages, and at least ${FORMATS.hardcover.minPages}. The spare ones are yours to write on.`}
          />
        )}
        <Row
          icon="lock-closed-outline"
          tint="pink"
          title="Private stays private"
          detail="A private memory is printed only if you tick it under Chapters."
        />
      </View>
    </Sheet>
  );
}
