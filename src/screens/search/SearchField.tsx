import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useFieldBox } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Tappable } from '../../components/Tappable';
import { BAR_TEXT_SCALE } from '../../components/TopBar';
import type { Colors } from '../../styles/colors';
import { useColors, useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

const PLACEHOLDER = 'Search your memories';

/** Looks like the field, and opens the screen that has it. */
export function SearchButton({ onPress }: { onPress: () => void }) {
  const styles = useStyles(themedStyles);
  const fieldBox = useFieldBox();
  return (
    <Tappable aria-label={PLACEHOLDER} onPress={onPress} style={[fieldBox, styles.contents]}>
      <Icon name="search-outline" size={20} color="secondaryInk" />
      <AppText variant="lead" color="secondaryInk" style={styles.placeholder}>
        {PLACEHOLDER}
      </AppText>
    </Tappable>
  );
}

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  return (
    <View style={[styles.field, styles.contents]}>
      <Icon name="search-outline" size={20} color="secondaryInk" />
      <TextInput
        role="searchbox"
        aria-label={PLACEHOLDER}
        placeholder={PLACEHOLDER}
        placeholderTextColor={colors.secondaryInk}
        cursorColor={colors.action}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={200}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        value={value}
        onChangeText={onChange}
        style={styles.input}
      />
      {value ? (
        <IconButton icon="close-circle" label="Clear" color="muted" onPress={() => onChange('')} />
      ) : null}
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    contents: { gap: space.sm, paddingLeft: space.md },
    placeholder: { flex: 1 },
    field: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      marginRight: space.md,
      borderRadius: radius.field,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minHeight: TOUCH_SIZE,
      fontFamily: fonts.regular,
      fontSize: 16,
      color: colors.ink,
    },
  });
