import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';

interface Props {
  turns: 'page' | 'pages';
  at: number;
  first?: number;
  last: number;
  onTurn: (to: number) => void;
  /** Goes between the arrows. */
  children: ReactNode;
}

export function TurnButtons({ turns, at, first = 0, last, onTurn, children }: Props) {
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-back"
        label={`Earlier ${turns}`}
        repeats
        color="action"
        disabled={at === first}
        onPress={() => onTurn(at - 1)}
      />
      {children}
      <IconButton
        icon="chevron-forward"
        label={`Next ${turns}`}
        repeats
        color="action"
        disabled={at === last}
        onPress={() => onTurn(at + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
});
