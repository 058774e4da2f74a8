import type { Parting } from '@plumlet/core/api/family';
import { useNavigation } from '@react-navigation/native';

import { Notice } from '../../components/Notice';

const WHAT_HAPPENED: Record<Parting, string> = {
  left: 'You’ve left the garden you shared.',
  removed: 'The garden you were in is no longer shared with you.',
  closed: 'The garden you were in has closed, along with the account that started it.',
};

const WHAT_IS_SAFE =
  'Your own memories are safe, and private to you. They’ll be in any garden you start or join.';

/** For a former partner, who finds themselves at Stage setup. */
export function PartingNote({ parting }: { parting: Parting }) {
  const navigation = useNavigation();
  return (
    <Notice
      tint="violet"
      icon="heart-outline"
      action={{ label: 'Export my memories', onPress: () => navigation.navigate('Export') }}
    >
      {`${WHAT_HAPPENED[parting]} ${WHAT_IS_SAFE}`}
    </Notice>
  );
}
