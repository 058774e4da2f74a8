import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { Notice } from '../../components/Notice';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { recoveredDraftId } from '../../services/voice/Takes';

/** Offers a recording that a crash or a dead battery cut off, until it is saved or discarded. */
export function CutOffRecording() {
  const navigation = useNavigation();
  const { takes } = useAccount();
  const { microphone } = useServices();
  const recover = useAction(() => takes.recover(microphone.takeFiles));
  const { data: draftId } = useStoreQuery({
    key: ['recoveredDraft'],
    topics: ['drafts', recoveredDraftId.topic],
    read: () => takes.draftToOffer(),
  });

  // Not only at launch, since the editor too leaves a take that a full phone couldn't finish.
  const isFocused = useIsFocused();
  const onFocus = useEffectEvent(recover.run);
  useEffect(() => {
    if (isFocused) onFocus();
  }, [isFocused]);

  if (recover.problem) {
    return (
      <Notice
        tint="yellow"
        icon="mic-outline"
        action={{ label: 'Try again', onPress: recover.run }}
      >
        {`A recording that was cut off is waiting to be opened. ${recover.problem}`}
      </Notice>
    );
  }
  if (!draftId) return null;

  const open = () => navigation.navigate('MemoryEditor', { draftId });
  return (
    <Notice tint="violet" icon="mic-outline" action={{ label: 'Listen to it', onPress: open }}>
      Your last recording was cut off. What you recorded until then is kept as a draft.
    </Notice>
  );
}
