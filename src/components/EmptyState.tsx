import { StyleSheet, View } from 'react-native';

import type { Tint } from '../styles/colors';
import { space } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { TintedIcon } from './TintedIcon';

interface Props {
  icon: IconName;
  tint?: Tint;
  message: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon, tint = 'violet', message, action }: Props) {
  return (
    <View style={styles.empty}>
      <TintedIcon name={icon} tint={tint} size={56} />
      <AppText align="center" color="secondaryInk">
        {message}
      </AppText>
      {action && <Button tone="soft" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
});
