import { useHasDraft } from '../hooks/useHasDraft';
import { Card } from './Card';
import { Row } from './Row';

export const DRAFT_WAITS = 'Your draft is on this phone';

interface Props {
  /** The draft's name. */
  name: string;
  title: string;
  onPress: () => void;
}

/** Leads back to a form that was left unsaved. Nothing shows if there is no such draft. */
export function DraftOffer({ name, title, onPress }: Props) {
  const hasDraft = useHasDraft();
  if (!hasDraft(name)) return null;
  return (
    <Card padding="rows" tint="teal">
      <Row icon="bookmark-outline" title={title} detail={DRAFT_WAITS} lines={2} onPress={onPress} />
    </Card>
  );
}
