import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount } from '../../../contexts/AccountContext';
import { silenceCodes } from '../../../services/book/bookApi';
import { useEditBookDraft } from '../useBook';
import { usePrintedCodes } from './usePrintedCodes';

/** Whether new books print a QR code for each voice note and clip. */
export function CodesSwitch({ draft }: { draft: BookDraft }) {
  const editBookDraft = useEditBookDraft();
  const [isAsking, setAsking] = useState(false);

  function change(voicesInPrint: boolean) {
    editBookDraft((latest) => ({ ...latest, voicesInPrint }));
    setAsking(!voicesInPrint);
  }

  return (
    <>
      <Card padding="rows">
        <SwitchRow
          icon="qr-code-outline"
          tint="pink"
          title="Voices and clips in print"
          detail="Each gets a code that plays it for anyone who scans it"
          value={draft.voicesInPrint ?? false}
          onChange={change}
        />
      </Card>
      {!draft.voicesInPrint && (
        <EarlierCodes
          wasTurnedOff={draft.voicesInPrint === false}
          isAsking={isAsking}
          setAsking={setAsking}
        />
      )}
    </>
  );
}

function stillPlaying(count: number | undefined): string {
  if (count === undefined) return 'Any codes in the family’s earlier books and PDFs still play.';
  return count === 1
    ? 'One code in the family’s earlier books and PDFs still plays.'
    : `${count} codes in the family’s earlier books and PDFs still play.`;
}

interface EarlierProps {
  /** By hand. Otherwise there may never have been a code, so it speaks only of those it knows. */
  wasTurnedOff: boolean;
  /** The notice may be out of sight beneath the switch, so turning it off asks at once. */
  isAsking: boolean;
  setAsking: (isAsking: boolean) => void;
}

function EarlierCodes({ wasTurnedOff, isAsking, setAsking }: EarlierProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const codes = usePrintedCodes();
  const count = codes.data?.filter(({ isOn }) => isOn).length;

  async function silence() {
    await silenceCodes(account);
    await codes.refetch({ throwOnError: true });
  }

  function choose() {
    setAsking(false);
    navigation.navigate('ListeningCodes');
  }

  if (codes.isPending || codes.data?.length === 0) return null;
  if (!wasTurnedOff && !count) return null;
  if (count === 0) {
    return (
      <Notice icon="volume-mute-outline" action={{ label: 'See the codes', onPress: choose }}>
        The codes in the family’s earlier books and PDFs are silent.
      </Notice>
    );
  }
  return (
    <>
      <Notice
        tint="yellow"
        icon="volume-high-outline"
        action={{ label: 'Silence printed codes', onPress: () => setAsking(true) }}
      >
        {stillPlaying(count)}
      </Notice>
      {isAsking && (
        <ConfirmSheet
          title="Silence printed codes too?"
          message={`New books will have no codes. ${stillPlaying(count)}`}
          confirmLabel="Silence them all"
          cancelLabel="Let them play"
          onConfirm={silence}
          onClose={() => setAsking(false)}
        >
          <Button tone="soft" label="Choose which play" onPress={choose} />
        </ConfirmSheet>
      )}
    </>
  );
}
