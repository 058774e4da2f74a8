import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';

const MESSAGES = {
  // The same words whether it was deleted or made private, which is its author's business.
  Memory: 'This memory isn’t in your journal any more.',
  Photo: 'This photo isn’t in your journal any more.',
  Chapter: 'Your dates have changed, so this chapter’s memories are in other chapters now.',
};

/** Shown for a memory or a chapter that was removed while it was open. */
export function NotFound({ what }: { what: keyof typeof MESSAGES }) {
  const navigation = useNavigation();
  return (
    <Screen bar={<TopBar title={what} />}>
      <EmptyState
        icon="book-outline"
        message={MESSAGES[what]}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
