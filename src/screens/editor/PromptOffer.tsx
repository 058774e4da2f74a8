import type { Chapter } from '@plumlet/core/family/chapters';
import { promptsFor } from '@plumlet/core/writing/prompts';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

/** Something to write about, shown only when asked for. */
export function PromptOffer({ chapter }: { chapter: Chapter }) {
  const prompts = promptsFor(chapter);
  const [index, setIndex] = useState<number | null>(null);

  if (index === null) {
    const ask = () => setIndex(Math.floor(Math.random() * prompts.length));
    return <Link icon="bulb-outline" label="Give me something to write about" onPress={ask} />;
  }
  return (
    <Card tint="yellow" style={styles.card}>
      <AppText variant="lead" aria-live="polite" style={styles.prompt}>
        {prompts[index % prompts.length]}
      </AppText>
      <View style={styles.links}>
        <Link icon="refresh" label="Another idea" repeats onPress={() => setIndex(index + 1)} />
        <Link icon="close" label="Hide" onPress={() => setIndex(null)} />
      </View>
    </Card>
  );
}

interface LinkProps {
  icon: IconName;
  label: string;
  repeats?: boolean;
  onPress: () => void;
}

function Link({ icon, label, repeats, onPress }: LinkProps) {
  return (
    <Tappable aria-label={label} repeats={repeats} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={18} color="yellowInk" />
      <AppText variant="label" color="yellowInk" style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  prompt: { fontFamily: fonts.serifItalic },
  links: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  link: {
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    marginVertical: -space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs + 2,
  },
  label: { flexShrink: 1 },
});
