import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { pdfName } from '../../services/book/pressFiles';
import { printableHtml } from '../../services/book/printableHtml';
import { pagesOf, spreadName, spreadOf, type OpenPlace } from '../../services/book/spreads';
import { sharePdf } from '../../services/share/sharePdf';

/** `place` is the page that the preview is on, while it is in view. */
export function BookMenu({ place }: { place?: OpenPlace }) {
  const navigation = useNavigation();
  const [isOpen, setOpen] = useState(false);

  function goTo(screen: 'BookOrders' | 'ListeningCodes') {
    setOpen(false);
    navigation.navigate(screen);
  }

  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More" onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title="Your book" onClose={() => setOpen(false)}>
          <View>
            {place && <PrintRows {...place} />}
            <Row
              icon="bag-handle-outline"
              tint="violet"
              title="Your orders"
              onPress={() => goTo('BookOrders')}
            />
            <Row
              icon="qr-code-outline"
              tint="pink"
              title="Printed codes"
              onPress={() => goTo('ListeningCodes')}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}

function PrintRows({ volume, page }: OpenPlace) {
  const account = useAccount();
  const { printer } = useServices();
  // The cover fits no paper at home, so the title page is printed instead.
  const spread = Math.max(1, spreadOf(page));
  const pages = pagesOf(volume, spread);
  const print = useAction(async () => printer.print(await printableHtml(account, printer, pages)));
  const share = useAction(() =>
    sharePdf(account, printer, { pages, name: pdfName(volume, 'preview') }),
  );
  const spinner = <Spinner />;

  return (
    <>
      <ProblemNotice problem={print.problem ?? share.problem} />
      <Row
        icon="print-outline"
        title="Print at home"
        detail={spreadName(volume, spread)}
        trailing={print.isBusy ? spinner : undefined}
        onPress={print.run}
      />
      <Row
        icon="share-outline"
        title="Share a preview"
        detail={spreadName(volume, spread)}
        trailing={share.isBusy ? spinner : undefined}
        onPress={share.run}
      />
    </>
  );
}
