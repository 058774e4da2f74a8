import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { tintRoles, type Tint } from '../../styles/colors';
import { space } from '../../styles/tokens';

export type Fact = [icon: IconName, words: string];

/** A short list of what is seen, kept or deleted. */
export function Facts({ title, tint, facts }: { title: string; tint: Tint; facts: Fact[] }) {
  const color = tintRoles(tint).ink;
  return (
    <Card>
      <AppText variant="eyebrow" role="heading" color={color}>
        {title}
      </AppText>
      {facts.map(([icon, words]) => (
        <View key={words} style={styles.fact}>
          <Icon name={icon} size={20} color={color} />
          <AppText style={styles.words}>{words}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
});
