import type { MemoryType } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DraftNotice } from '../../components/DraftNotice';
import { LeaveSheet } from '../../components/LeaveSheet';
import { SegmentedControl, type Option } from '../../components/SegmentedControl';
import { useAccount } from '../../contexts/AccountContext';
import type { NewMemoryDefaults, OpenedMemory } from '../../services/writing/openMemory';
import { EditorBar } from './EditorBar';
import { LetterLayout } from './LetterLayout';
import { NoteLayout } from './NoteLayout';
import { OtherDrafts } from './OtherDrafts';
import { useMemoryForm } from './useMemoryForm';

const TYPES: Option<MemoryType>[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'voice', label: 'Voice' },
  { value: 'letter', label: 'Letter' },
  { value: 'moment', label: 'Moment' },
];

interface Props {
  title: string;
  opened: OpenedMemory;
  defaults: NewMemoryDefaults;
  /** Opens another memory, and leaves this draft for another time. */
  onSwitchTo: (id: string) => void;
}

export function MemoryEditor({ title, opened, defaults, onSwitchTo }: Props) {
  const navigation = useNavigation();
  const { newId } = useAccount();
  const form = useMemoryForm(opened, defaults);
  const [isLeaving, setLeaving] = useState(false);
  const Layout = form.values.type === 'letter' ? LetterLayout : NoteLayout;

  function cancel() {
    if (form.hasDraft || form.isWaiting) form.afterMedia(() => setLeaving(true));
    else navigation.goBack();
  }

  const switchTo = (id: string) => form.afterMedia(() => onSwitchTo(id));
  const startAnother = { label: 'Keep it, and start another', onPress: () => switchTo(newId()) };

  return (
    <>
      <Layout form={form} bar={<EditorBar title={title} form={form} onCancel={cancel} />}>
        <SegmentedControl
          label="Kind of memory"
          options={TYPES}
          value={form.values.type}
          onChange={(type) => form.afterMedia(() => form.change({ type }))}
        />
        <DraftNotice resumed={form.resumed} action={opened.saved ? undefined : startAnother} />
        <OtherDrafts
          drafts={opened.otherDrafts}
          offered={form.values.photos.length === 0 ? opened.offeredDraft : undefined}
          onOpen={switchTo}
        />
      </Layout>
      {isLeaving && <LeaveSheet opened={opened} onClose={() => setLeaving(false)} />}
    </>
  );
}
