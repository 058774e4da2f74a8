import { createContext, use, useEffect, useId, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHoldSnackbar } from '../contexts/SnackbarContext';

/** The ids of the open sheets, with the front one last. */
const OpenSheetsContext = createContext<string[]>([]);
const SetOpenSheetsContext = createContext((_change: (ids: string[]) => string[]) => {});

export function OpenSheetsProvider({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<string[]>([]);
  useHoldSnackbar(ids.length > 0);
  return (
    <SetOpenSheetsContext value={setIds}>
      <OpenSheetsContext value={ids}>{children}</OpenSheetsContext>
    </SetOpenSheetsContext>
  );
}

/** Counts the caller as an open sheet while it is mounted, and returns its id. */
export function useOpenSheetId() {
  const id = useId();
  const setIds = use(SetOpenSheetsContext);
  useEffect(() => {
    setIds((ids) => [...ids, id]);
    return () => setIds((ids) => ids.filter((other) => other !== id));
  }, [id, setIds]);
  return id;
}

interface Props {
  /** The sheet that the children belong to. Without it, they are the screens. */
  sheetId?: string;
  children: ReactNode;
}

/** Keeps screen readers off what a sheet covers. `aria-modal` would hide only its own siblings. */
export function BehindSheets({ sheetId, children }: Props) {
  const frontId = use(OpenSheetsContext).at(-1);
  const isCovered = frontId !== undefined && frontId !== sheetId;
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={!sheetId && styles.screens}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
