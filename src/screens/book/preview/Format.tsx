import { volumeName } from '@plumlet/core/book/pages/titles';
import { FORMATS } from '@plumlet/core/book/printProfile';
import type { BookInput, Volume } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { Spinner } from '../../../components/Spinner';
import { privacyOf } from '../../../services/book/concerns';
import type { BookTab } from '../BookFrame';
import { formatName } from '../ordering/formatName';
import { Price } from '../ordering/Price';

const ruledCount = ({ pages }: Volume) => pages.filter(({ kind }) => kind === 'ruled').length;

export const whyRuled = ({ format }: Volume) =>
  `Binding takes an even number of pages, and at least ${FORMATS[format].minPages}. The spare ones are yours to write on.`;

interface CardProps {
  volume: Volume;
  input: BookInput;
  /** False while a change is still being laid out. */
  isCurrent: boolean;
  hasPrice: boolean;
  onPress: () => void;
}

export function FormatCard({ volume, input, isCurrent, hasPrice, onPress }: CardProps) {
  const ruled = ruledCount(volume);
  const details = [
    volumeName(volume),
    `${volume.pages.length} pages${ruled > 0 ? `, ${ruled} ruled to write on` : ''}`,
    privacyOf(volume, input),
  ];
  return (
    <Card padding="rows">
      <Row
        icon="book-outline"
        title={formatName(volume.format)}
        detail={details.filter(Boolean).join(' · ')}
        trailing={isCurrent ? undefined : <Spinner aria-label="Laying out your pages" />}
        onPress={onPress}
      />
      {hasPrice && <Price volume={volume} />}
    </Card>
  );
}

interface SheetProps {
  volume: Volume;
  onTab: (tab: BookTab) => void;
  onClose: () => void;
}

export function FormatSheet({ volume, onTab, onClose }: SheetProps) {
  const ruled = ruledCount(volume);
  return (
    <Sheet title="About this book" onClose={onClose}>
      <View>
        <Row
          icon="book-outline"
          title={formatName(volume.format)}
          detail="Choose its style and format."
          onPress={() => onTab('cover')}
        />
        <Row
          icon="albums-outline"
          title={`${volume.pages.length} pages in colour`}
          detail="Printed from your full-size photos. Choose its span and length."
          onPress={() => onTab('chapters')}
        />
        {volume.volumeCount > 1 && (
          <Row
            icon="library-outline"
            tint="violet"
            title={volumeName(volume)}
            detail={`A book holds up to ${FORMATS[volume.format].maxPages} pages. Each volume is saved or ordered by itself.`}
          />
        )}
        {ruled > 0 && (
          <Row
            icon="pencil-outline"
            tint="yellow"
            title={`${countOf(ruled, 'ruled page')} at the back`}
            detail={whyRuled(volume)}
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
