import type { ExcerptPart } from '@plumlet/core/search/excerpt';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, Text, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Tappable } from '../../components/Tappable';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';

export const PICTURE_SIZE = 56;

interface Props {
  picture: ReactNode;
  title: ExcerptPart[] | string;
  excerpt?: ExcerptPart[] | null;
  facts: string;
  marks?: ReactNode;
  onOpen: () => void;
}

export function ResultRow({ picture, title, excerpt, facts, marks, onOpen }: Props) {
  const styles = useStyles(themedStyles);
  function open() {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <Tappable onPress={open} style={styles.result}>
      {picture}
      <View style={styles.words}>
        <AppText variant="strong" numberOfLines={2}>
          {typeof title === 'string' ? title : <Highlighted parts={title} />}
        </AppText>
        {excerpt && (
          <AppText numberOfLines={2}>
            <Highlighted parts={excerpt} />
          </AppText>
        )}
        <AppText variant="caption">{facts}</AppText>
      </View>
      {marks}
    </Tappable>
  );
}

function Highlighted({ parts }: { parts: ExcerptPart[] }) {
  const styles = useStyles(themedStyles);
  return parts.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    result: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.md,
      paddingVertical: space.md,
      borderBottomWidth: 1,
      borderColor: colors.hairline,
    },
    words: { flex: 1, gap: 2 },
    match: { backgroundColor: colors.yellowBorder },
  });
