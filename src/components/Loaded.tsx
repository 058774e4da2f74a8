import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { problemText } from '../services/problemText';
import { space } from '../styles/tokens';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, and its loading and failed states until then. */
export function Loaded<Data>({ query, children }: Props<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error) {
    return <Spinner aria-label="Loading" style={styles.spinner} />;
  }
  return (
    <EmptyState
      icon="refresh-outline"
      message={problemText(query.error, 'We couldn’t open this just now. Nothing is lost.')}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
