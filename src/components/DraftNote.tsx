import { useObservable } from '../hooks/useObservable';
import type { Draft } from '../services/store/Draft';
import { AppText } from './AppText';
import { ProblemNotice } from './ProblemNotice';

export const DRAFT_PROBLEM =
  'The draft couldn’t be kept, so your latest changes are only on this screen. If your phone is full, make some room, then save.';

/** Says whether the draft has been stored. */
export function DraftNote({ draft }: { draft: Pick<Draft<object, object>, 'state'> }) {
  const state = useObservable(draft.state);
  if (state === 'failed') {
    return <ProblemNotice problem={DRAFT_PROBLEM} />;
  }
  return (
    <AppText variant="caption" align="center">
      {state === 'kept' ? 'Draft kept on this phone' : 'A draft is kept as you write'}
    </AppText>
  );
}
