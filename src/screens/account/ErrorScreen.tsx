import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

export function ErrorScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen bar={<TopBar title="Plumlet" left={null} />}>
      <EmptyState
        icon="leaf-outline"
        tint="teal"
        message="Something went wrong on our side. Your journal and your drafts are safe."
        action={{ label: 'Back to the garden', onPress: onRetry }}
      />
    </Screen>
  );
}
