import type { BookDraft } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccount } from '../../../contexts/AccountContext';
import { useAction } from '../../../hooks/useAction';
import { silenceCodes } from '../../../services/book/bookApi';
import { useEditBookDraft } from '../useBook';
import { usePrintedCodes } from './usePrintedCodes';

/** Whether new books print a QR code for each voice note and clip. */
export function CodesSwitch({ draft }: { draft: BookDraft }) {
  const editBookDraft = useEditBookDraft();
  const wasTurnedOff = draft.voicesInPrint === false;
  return (
    <>
      <Card padding="rows">
        <SwitchRow
          icon="qr-code-outline"
          tint="pink"
          title="Voices and clips in print"
          detail="Each gets a code that plays it for anyone who scans it"
          value={draft.voicesInPrint ?? false}
          onChange={(voicesInPrint) => editBookDraft((latest) => ({ ...latest, voicesInPrint }))}
        />
      </Card>
      {wasTurnedOff && <EarlierCodes />}
    </>
  );
}

function stillPlaying(count: number | undefined): string {
  if (count === undefined) return 'Any codes in the family’s earlier books and PDFs still play.';
  return count === 1
    ? 'One code in the family’s earlier books and PDFs still plays.'
    : `${count} codes in the family’s earlier books and PDFs still play.`;
}

function EarlierCodes() {
  const account = useAccount();
  const navigation = useNavigation();
  const codes = usePrintedCodes();
  const silence = useAction(async () => {
    await silenceCodes(account);
    await codes.refetch({ throwOnError: true });
  });
  const count = codes.data?.filter(({ isOn }) => isOn).length;
  const choose = () => navigation.navigate('ListeningCodes');

  if (codes.isPending || codes.data?.length === 0) return null;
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
        action={{ label: 'Choose which play', onPress: choose }}
      >
        {stillPlaying(count)}
      </Notice>
      <ProblemNotice problem={silence.problem} />
      <Button
        tone="soft"
        icon="volume-mute-outline"
        label="Silence printed codes"
        busy={silence.isBusy}
        onPress={silence.run}
      />
    </>
  );
}
