import { StyleSheet, View } from 'react-native';

import { space } from '../styles/tokens';
import { AppText } from './AppText';

interface Props {
  eyebrow: string;
  title: string;
  /** A sentence or two beneath the title. */
  children?: string;
}

export function ScreenHeading({ eyebrow, title, children }: Props) {
  return (
    <View>
      <AppText variant="eyebrow">{eyebrow}</AppText>
      <AppText variant="title">{title}</AppText>
      {children ? (
        <AppText color="secondaryInk" style={styles.words}>
          {children}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ words: { marginVertical: space.xs } });
