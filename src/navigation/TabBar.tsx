import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Tappable } from '../components/Tappable';
import { BAR_TEXT_SCALE } from '../components/TopBar';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space } from '../styles/tokens';
import { fonts } from '../styles/typography';
import type { TabRoutes } from './routes';

const ICONS = {
  Home: 'leaf',
  Log: 'add-circle',
  Timeline: 'time',
  Memories: 'book',
  Settings: 'settings',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles(themedStyles);
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      {state.routes.map(({ key, name }, index) => {
        const isChosen = index === state.index;
        const icon = ICONS[name as keyof TabRoutes];

        function choose() {
          // The event is what takes a tab's own stack back to its first screen.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!isChosen) navigation.navigate(name);
        }

        return (
          <Tappable
            key={key}
            role="tab"
            aria-label={name}
            aria-selected={isChosen}
            onPress={choose}
            style={styles.tab}
          >
            <View style={[styles.disc, isChosen && styles.chosenDisc]}>
              <Icon
                name={isChosen ? icon : `${icon}-outline`}
                color={isChosen ? 'onAction' : 'ink'}
              />
            </View>
            <AppText
              variant="caption"
              color="ink"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              style={isChosen && styles.chosenLabel}
            >
              {name}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: space.sm, backgroundColor: colors.bar },
    tab: { flex: 1, alignItems: 'center', gap: 2 },
    disc: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.round,
      backgroundColor: colors.barControl,
    },
    chosenDisc: { backgroundColor: colors.action },
    chosenLabel: { fontFamily: fonts.bold },
  });
