import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { problemText } from '../services/problemText';
import { useRequiredContext } from './useRequiredContext';

const SHOWN_FOR_MS = 4_000;
const UNDO_FOR_MS = 7_000;

export interface SnackbarMessage {
  text: string;
  onUndo?: () => void;
}

type ShowSnackbar = (text: string, undo?: () => Promise<unknown>) => void;

const SnackbarContext = createContext<{
  show: ShowSnackbar;
  setHeld: (isHeld: boolean) => void;
} | null>(null);
const MessageContext = createContext<SnackbarMessage | null>(null);

/** Confirms a one-tap entry or a deletion, and offers Undo when given a way to undo it. */
export const useSnackbar = () => useRequiredContext(SnackbarContext).show;

export const useSnackbarMessage = () => use(MessageContext);

/** Keeps a message from running out while it can't be seen. */
export function useHoldSnackbar(isHeld: boolean) {
  const { setHeld } = useRequiredContext(SnackbarContext);
  useEffect(() => setHeld(isHeld), [setHeld, isHeld]);
}

/** Holds the message, which outlives its screen. The screen in front draws it. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const [message, setMessage] = useState<SnackbarMessage | null>(null);
  const [isHeld, setHeld] = useState(false);

  const controls = useMemo(() => {
    const show: ShowSnackbar = (text, undo) => {
      function onUndo() {
        setMessage(null);
        undo?.().catch((error: unknown) => show(problemText(error)));
      }
      setMessage({ text, onUndo: undo && onUndo });
      AccessibilityInfo.announceForAccessibility(text);
    };
    return { show, setHeld };
  }, []);

  useEffect(() => {
    if (!message || isHeld) return;
    const timer = setTimeout(() => setMessage(null), message.onUndo ? UNDO_FOR_MS : SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message, isHeld]);

  return (
    <SnackbarContext value={controls}>
      <MessageContext value={message}>{children}</MessageContext>
    </SnackbarContext>
  );
}
