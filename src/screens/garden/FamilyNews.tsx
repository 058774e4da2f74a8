import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useAction } from '../../hooks/useAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { departedPartner } from '../../services/store/membership';
import { useCameAlong } from '../family/useCameAlong';

/** Explains what has come into the journal or gone from it with a change of family. */
export function FamilyNews() {
  return (
    <>
      <PartnerGone />
      <CameAlong />
    </>
  );
}

function PartnerGone() {
  const { database } = useAccount();
  const { family } = useFamily();
  const { data: gone } = useStoreQuery({
    key: ['departedPartner'],
    topics: [departedPartner.topic],
    read: () => departedPartner.read(database),
  });
  const dismiss = useAction(() =>
    database.write((transaction) => departedPartner.clear(transaction)),
  );
  if (!gone || gone.familyId !== family?.id || family.members.length > 1) return null;

  return (
    <Notice
      tint="violet"
      icon="heart-outline"
      action={{ label: 'I understand', onPress: dismiss.run }}
    >
      {`${gone.name} has left the garden, and the memories they added have gone with them. The logs and the birth story are still here.`}
    </Notice>
  );
}

function CameAlong() {
  const navigation = useNavigation();
  if (!useCameAlong().isWaiting) return null;

  const action = { label: 'See what came along', onPress: () => navigation.navigate('CameAlong') };
  return (
    <Notice icon="lock-closed-outline" action={action}>
      What you kept in your earlier garden came along with you. For now, only you can see it.
    </Notice>
  );
}
