import { StyleSheet, View } from 'react-native';

import { Loaded } from '../../components/Loaded';
import { useOpenBook } from '../../contexts/BookContext';
import type { BookState } from '../../services/book/OpenBook';
import { space } from '../../styles/tokens';
import { Progress } from './Progress';

export const LayingOut = ({ progress }: { progress: number }) => (
  <Progress name="Laying out your pages…" progress={progress} />
);

/** Stands in for a part of the book that isn't ready, or that failed to be read. */
export function BookWait({ state: { contents, progress, error } }: { state: BookState }) {
  const { refresh } = useOpenBook();
  return (
    <Loaded query={{ data: error ? undefined : contents, error, refetch: refresh }}>
      {() => (
        <View style={styles.waiting}>
          <LayingOut progress={progress} />
        </View>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  waiting: { flexGrow: 1, justifyContent: 'center', padding: space.xl },
});
