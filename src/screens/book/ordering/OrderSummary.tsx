import { codedFiles } from '@plumlet/core/book/neededFiles';
import { volumeName } from '@plumlet/core/book/pages/titles';

import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { privacyOf } from '../../../services/book/concerns';
import type { Previewed } from '../../../services/book/pressFiles';
import { formatName } from './formatName';
import { Price } from './Price';
import { usePrintedCodes } from './usePrintedCodes';
import { useWhoseBook } from './useWhoseBook';

/** What the parent is about to pay for. */
export function OrderSummary({ volume, input }: Previewed) {
  const whose = useWhoseBook(input.journalId);
  const privacy = privacyOf(volume, input);
  const codedIds = codedFiles(volume).map(({ fileId }) => fileId);
  return (
    <>
      <Card padding="rows">
        <Row
          icon="book-outline"
          title={formatName(volume.format)}
          detail={[whose, `${volume.pages.length} pages`, privacy].filter(Boolean).join(' · ')}
        />
        {volume.volumeCount > 1 && (
          <Row
            icon="library-outline"
            tint="yellow"
            title={volumeName(volume)}
            detail="Each volume is ordered by itself"
          />
        )}
        <Price volume={volume} />
      </Card>
      {codedIds.length > 0 && <SilentCodes fileIds={codedIds} />}
    </>
  );
}

function SilentCodes({ fileIds }: { fileIds: string[] }) {
  const codes = usePrintedCodes().data ?? [];
  const count = codes.filter(({ id, isOn }) => !isOn && fileIds.includes(id)).length;
  if (count === 0) return null;
  return (
    <Notice tint="yellow" icon="volume-mute-outline">
      {count === 1
        ? 'One code on these pages is silent until you switch it on, under Printed codes.'
        : `${count} codes on these pages are silent until you switch them on, under Printed codes.`}
    </Notice>
  );
}
