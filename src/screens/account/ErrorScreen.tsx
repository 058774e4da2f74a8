import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { problemText } from '../../services/problemText';

const UNKNOWN_CAUSE = 'Something went wrong on our side. Your journal and your drafts are safe.';

export function ErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  return (
    <Screen bar={<TopBar title="Plumlet" left={null} />}>
      <EmptyState
        icon="leaf-outline"
        tint="teal"
        message={problemText(error, UNKNOWN_CAUSE)}
        action={{ label: 'Back to the garden', onPress: onRetry }}
      />
    </Screen>
  );
}
