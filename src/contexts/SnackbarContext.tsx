import { useMutation } from '@tanstack/react-query';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { problemText } from '../services/problemText';
import { radius } from '../styles/tokens';
import { useRequiredContext } from './useRequiredContext';

// It covers a tab's add button, so it stays long only when there is something to undo.
const SHOWN_FOR_MS = 4_000;
const UNDO_FOR_MS = 7_000;
const ABOVE_TABS = 76;

type Undo = () => Promise<unknown>;

interface Message {
  number: number;
  text: string;
  undo?: Undo;
}

type ShowSnackbar = (text: string, undo?: Undo) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

/** Confirms a one-tap entry or a deletion, and offers Undo when given a way to undo it. */
export const useSnackbar = () => useRequiredContext(SnackbarContext);

export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<Message | null>(null);
  const show = useCallback<ShowSnackbar>((text, undo) => {
    setMessage((last) => ({ number: (last?.number ?? 0) + 1, text, undo }));
  }, []);

  // Paper announces it on Android only.
  useAnnouncement(Platform.OS === 'ios' ? message?.text : null);

  const { mutate: runUndo } = useMutation({
    mutationFn: (undo: Undo) => undo(),
    onError: (error) => show(problemText(error)),
  });
  const undo = message?.undo;

  return (
    <SnackbarContext value={show}>
      {children}
      {message && (
        <Snackbar
          key={message.number}
          visible
          duration={undo ? UNDO_FOR_MS : SHOWN_FOR_MS}
          action={undo && { label: 'Undo', onPress: () => runUndo(undo) }}
          onDismiss={() => setMessage(null)}
          wrapperStyle={styles.wrapper}
          style={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: ABOVE_TABS },
  snackbar: { borderRadius: radius.button },
});
