import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Tappable } from '../../../components/Tappable';
import { tintRoles, type Tint } from '../../../styles/colors';
import { useColors } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';

export interface PageAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

interface Props {
  /** False stands for one that would do nothing here. */
  actions: (PageAction | false)[];
  tint: Tint;
}

/** Small buttons side by side, so that the page that they change stays near. */
export function PageActions({ actions, tint }: Props) {
  const colors = useColors();
  const { fill, ink } = tintRoles(tint);
  return (
    <View style={styles.row}>
      {actions
        .filter((action) => action !== false)
        .map(({ icon, label, onPress }) => (
          <Tappable
            key={label}
            onPress={() => onPress()}
            style={[styles.action, { backgroundColor: colors[fill] }]}
          >
            <Icon name={icon} color={ink} />
            <AppText variant="caption" color="ink" align="center">
              {label}
            </AppText>
          </Tappable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.tile,
  },
});
