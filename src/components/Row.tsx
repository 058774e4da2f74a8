import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tint } from '../styles/colors';
import { space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { TintedIcon } from './TintedIcon';

export interface RowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  tint?: Tint;
  /** In place of the icon. */
  leading?: ReactNode;
  /** In place of the chevron that a row with `onPress` has. */
  trailing?: ReactNode;
  /** Cuts the title and the detail off after this many lines each. */
  lines?: number;
  onPress?: () => void;
}

export function Row({ title, detail, icon, tint, leading, trailing, lines, onPress }: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <TintedIcon name={icon} tint={tint} />)}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={lines}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" numberOfLines={lines}>
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondaryInk" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable onPress={() => onPress()} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE + space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs + 2,
  },
  words: { flex: 1 },
});
