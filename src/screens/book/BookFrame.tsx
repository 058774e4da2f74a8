import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TopBar } from '../../components/TopBar';
import { space } from '../../styles/tokens';
import { UndoButton } from './UndoButton';

const TABS = [
  { value: 'chapters', label: 'Chapters' },
  { value: 'cover', label: 'Cover' },
  { value: 'preview', label: 'Preview' },
] as const;

export type BookTab = (typeof TABS)[number]['value'];

export interface BookFrameProps {
  tab: BookTab;
  onTab: (tab: BookTab) => void;
  menu: ReactNode;
  /** Reaches both edges of the screen above the children, and takes any spare height. */
  hero?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

export function BookFrame({ tab, onTab, menu, hero, footer, children }: BookFrameProps) {
  const buttons = (
    <>
      <UndoButton />
      {menu}
    </>
  );
  return (
    <Screen bar={<TopBar title="Keepsake book" right={buttons} />} scrolls={false} footer={footer}>
      <View style={styles.tabs}>
        <SegmentedControl label="Part of the book" options={TABS} value={tab} onChange={onTab} />
      </View>
      <ScrollView key={tab} contentContainerStyle={styles.scrolled}>
        {hero}
        <View style={[styles.content, !hero && styles.alone]}>{children}</View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: space.gutter, paddingVertical: space.md },
  scrolled: { flexGrow: 1, gap: space.md },
  alone: { flexGrow: 1 },
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg, gap: space.md },
});
