import type { MemoryType } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { DraftNotice } from '../../components/DraftNotice';
import { LeaveSheet } from '../../components/LeaveSheet';
import { Segments, type Option } from '../../components/Segments';
import { useAccount } from '../../contexts/AccountContext';
import type { OpenedMemory } from '../../services/writing/openMemory';
import { EditorBar } from './EditorBar';
import { LetterPage } from './LetterPage';
import { NotePage } from './NotePage';
import { OtherDrafts } from './OtherDrafts';
import { useMemoryForm, type Start } from './useMemoryForm';

const TYPES: Option<MemoryType>[] = [
  { value: 'photo', label: 'Photo' },
  { value: 'voice', label: 'Voice' },
  { value: 'letter', label: 'Letter' },
  { value: 'moment', label: 'Moment' },
];

interface Props {
  title: string;
  opened: OpenedMemory;
  start: Start;
  /** Opens another memory, and leaves this draft for another time. */
  onTurnTo: (id: string) => void;
}

export function MemoryEditor({ title, opened, start, onTurnTo }: Props) {
  const navigation = useNavigation();
  const { newId } = useAccount();
  const form = useMemoryForm(opened, start);
  const [isLeaving, setLeaving] = useState(false);
  const Page = form.values.type === 'letter' ? LetterPage : NotePage;

  function cancel() {
    if (form.hasDraft || form.isWaiting) form.afterMedia(() => setLeaving(true));
    else navigation.goBack();
  }

  const turnTo = (id: string) => form.afterMedia(() => onTurnTo(id));
  const setAside = { label: 'Keep it, and start another', onPress: () => turnTo(newId()) };

  return (
    <>
      <Page form={form} bar={<EditorBar title={title} form={form} onCancel={cancel} />}>
        <Segments
          label="Kind of memory"
          options={TYPES}
          value={form.values.type}
          onChange={(type) => form.afterMedia(() => form.change({ type }))}
        />
        <DraftNotice resumed={form.resumed} action={opened.saved ? undefined : setAside} />
        <OtherDrafts drafts={opened.otherDrafts} onOpen={turnTo} />
      </Page>
      {isLeaving && <LeaveSheet opened={opened} onClose={() => setLeaving(false)} />}
    </>
  );
}
