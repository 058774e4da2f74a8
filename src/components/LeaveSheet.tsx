import { useNavigation } from '@react-navigation/native';

import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { DRAFT_PROBLEM } from './DraftNote';
import { useObservable } from '../hooks/useObservable';
import type { Draft } from '../services/store/Draft';

interface Opened {
  draft: Pick<Draft<object, object>, 'state' | 'close'>;
  saved: object | null;
}

export function LeaveSheet({ opened, onClose }: { opened: Opened; onClose: () => void }) {
  const navigation = useNavigation();
  const hasDraftFailed = useObservable(opened.draft.state) === 'failed';

  function keep() {
    onClose();
    navigation.goBack();
  }

  // On a full disk even clearing the draft can fail, and that mustn't shut the parent in.
  const discard = () => opened.draft.close().finally(() => navigation.goBack());

  return (
    <ConfirmSheet
      title="Finish this another time?"
      message={
        hasDraftFailed
          ? DRAFT_PROBLEM
          : 'A draft stays on this phone, ready for when you come back.'
      }
      confirmLabel={opened.saved ? 'Discard changes' : 'Discard'}
      cancelLabel="Carry on writing"
      onConfirm={discard}
      onClose={onClose}
    >
      {!hasDraftFailed && <Button label="Keep draft" onPress={keep} />}
    </ConfirmSheet>
  );
}
