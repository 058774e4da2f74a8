import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { space } from '../../styles/tokens';

interface Props {
  title: string;
  /** A sentence or two beneath the title. */
  words?: string;
  children: ReactNode;
}

/** A headed card of rows on the Log tab. */
export function ToolSection({ title, words, children }: Props) {
  return (
    <View style={styles.section}>
      <AppText variant="heading">{title}</AppText>
      {words ? <AppText color="secondaryInk">{words}</AppText> : null}
      <Card padding="rows">{children}</Card>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
