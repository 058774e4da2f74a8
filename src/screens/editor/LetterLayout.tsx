import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import { useState } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type TextInputProps,
} from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import type { Colors } from '../../styles/colors';
import { useColors, useStyles } from '../../styles/theme';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts, textStyles } from '../../styles/typography';
import { DateNotice } from './DateNotice';
import { LetterDetails } from './LetterDetails';
import type { LayoutProps } from './NoteLayout';
import { PromptOffer } from './PromptOffer';

/** The editor for a letter. While its body is being typed, everything else is hidden. */
export function LetterLayout({ form, bar, children }: LayoutProps) {
  const styles = useStyles(themedStyles);
  const { bottom } = useSafeAreaInsets();
  const hasKeyboard = useKeyboardState(({ isVisible }) => isVisible);
  const [isInBody, setInBody] = useState(false);
  const hiddenWhileTyping = hasKeyboard && isInBody && styles.hidden;
  const { title, text, greeting, signOff } = form.values;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {bar}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={[styles.head, hiddenWhileTyping]}>
          {children}
          <DateNotice form={form} />
          <LetterInput
            aria-label="Title"
            placeholder="A title, if you like"
            maxLength={TEXT_LIMITS.title}
            defaultValue={title}
            onChangeText={(typed) => form.change({ title: typed })}
            style={title ? styles.title : styles.noTitle}
          />
        </View>
        <LetterInput
          aria-label="Greeting"
          placeholder="Your greeting"
          maxLength={TEXT_LIMITS.title}
          defaultValue={greeting ?? form.letterDefaults.greeting}
          onChangeText={(typed) => form.change({ greeting: typed })}
          style={[styles.italic, hiddenWhileTyping]}
        />
        <LetterInput
          aria-label="Your letter"
          placeholder="Today I want to tell you…"
          multiline
          defaultValue={text}
          onChangeText={(typed) => form.change({ text: typed })}
          onFocus={() => setInBody(true)}
          onBlur={() => setInBody(false)}
          style={styles.body}
        />
        <ProblemNotice problem={form.field('text').error} />
        <View style={[styles.foot, hiddenWhileTyping]}>
          <LetterInput
            aria-label="Sign-off"
            placeholder="Your sign-off"
            maxLength={TEXT_LIMITS.title}
            defaultValue={signOff ?? form.letterDefaults.signOff}
            onChangeText={(typed) => form.change({ signOff: typed })}
            style={styles.italic}
          />
          {form.offersIdeas && <PromptOffer chapter={form.chapter} />}
        </View>
      </ScrollView>
      {hasKeyboard && (
        <Button
          tone="quiet"
          icon="chevron-down"
          label="Hide keyboard"
          onPress={() => Keyboard.dismiss()}
        />
      )}
      <View style={[{ paddingBottom: bottom }, hasKeyboard && styles.hidden]}>
        <LetterDetails form={form} />
      </View>
    </KeyboardAvoidingView>
  );
}

/** The native field owns its text, so a keystroke doesn't send the whole letter back to it. */
function LetterInput({ defaultValue, style, ...input }: TextInputProps) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const [initialText] = useState(defaultValue);
  return (
    <TextInput
      defaultValue={initialText}
      placeholderTextColor={colors.secondaryInk}
      cursorColor={colors.action}
      style={[styles.input, style]}
      {...input}
    />
  );
}

const { lineHeight, ...serif } = textStyles.letter;

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.letter },
    content: { flexGrow: 1, paddingHorizontal: space.gutter },
    head: { gap: space.md, paddingTop: space.lg },
    foot: { gap: space.md, paddingBottom: space.lg },
    hidden: { display: 'none' },
    input: {
      ...serif,
      minHeight: TOUCH_SIZE,
      paddingHorizontal: space.xs,
      paddingVertical: space.md,
      color: colors.ink,
    },
    title: { fontFamily: fonts.serifBold, fontSize: textStyles.title.fontSize },
    noTitle: { fontFamily: fonts.medium, fontSize: textStyles.body.fontSize },
    italic: { fontFamily: fonts.serifItalic },
    // With a height of its own it scrolls inside, and layout never measures a long letter.
    body: {
      height: 120,
      flexGrow: 1,
      lineHeight,
      paddingVertical: space.xs,
      textAlignVertical: 'top',
    },
  });
