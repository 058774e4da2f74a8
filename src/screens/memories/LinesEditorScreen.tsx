import { now } from '@plumlet/core/calendar/days';
import { addedLinesSchema, type AddedLines } from '@plumlet/core/records/addedLines';
import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { DraftNote } from '../../components/DraftNote';
import { DraftNotice } from '../../components/DraftNotice';
import { FormScreen } from '../../components/FormScreen';
import { Loaded } from '../../components/Loaded';
import { PrivateSwitch } from '../../components/PrivateSwitch';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useJournal } from '../../contexts/JournalContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useDraft, useDraftForm } from '../../hooks/useDraftForm';
import { useRecord } from '../../hooks/useRecord';
import type { Routes, ScreenProps } from '../../navigation/routes';
import { deleteEntries } from '../../services/journal/deleteEntries';
import type { Draft } from '../../services/store/Draft';
import {
  keepAsPrivateMemory,
  linesDraftName,
  type LinesValues,
} from '../../services/store/linesDrafts';
import { readRecord } from '../../services/store/RecordStore';
import { fonts } from '../../styles/typography';
import { MemoryInBrief } from './MemoryInBrief';

export function LinesEditorScreen({ route: { params } }: ScreenProps<'LinesEditor'>) {
  const savedQuery = useRecord('addedLines', params.id);
  const draftQuery = useDraft<AddedLines, LinesValues>(
    linesDraftName(params.id ?? params.memoryId),
  );
  return (
    <Loaded query={savedQuery}>
      {(saved) => (
        <Loaded query={draftQuery}>
          {(draft) => <LinesForm {...params} saved={saved?.data ?? null} draft={draft} />}
        </Loaded>
      )}
    </Loaded>
  );
}

type Props = Routes['LinesEditor'] & {
  saved: AddedLines | null;
  draft: Draft<AddedLines, LinesValues>;
};

function LinesForm({ memoryId, id, saved, draft }: Props) {
  const navigation = useNavigation();
  const account = useAccount();
  const { records, newId } = account;
  const showSnackbar = useSnackbar();
  const childId = useJournal().children[0].id;
  const [keptId] = useState(() => draft.restored?.values.keptId ?? newId());

  const form = useDraftForm({
    draft,
    current: saved,
    toValues: (lines) => ({
      ...(lines ?? { memoryId, childId, text: '', writtenAt: now() }),
      id: id ?? null,
      keptId,
    }),
    toData: ({ id: _id, keptId: _keptId, ...lines }) => ({ ...lines, text: lines.text.trim() }),
    schema: addedLinesSchema,
    mediaIdsOf: () => [],
    isBlank: ({ text }) => !text.trim(),
    save: async (transaction, edit) =>
      (await readRecord(transaction, 'memory', memoryId))
        ? records.saveIn(transaction, { kind: 'addedLines', id: id ?? newId(), ...edit })
        : keepAsPrivateMemory(transaction, records, { ...edit.data, keptId }),
    onSaved: () => navigation.goBack(),
  });

  const isMemoryGone = useRecord('memory', memoryId).data === null;
  const isShared = !form.values.private && !isMemoryGone;

  async function remove(savedId: string) {
    const undo = await deleteEntries(account, 'addedLines', [savedId]);
    await draft.close();
    showSnackbar('Your lines were removed', () => undo());
  }

  return (
    <FormScreen
      title="Your lines"
      form={{ ...form, isChanged: form.hasDraft }}
      onDiscard={() => draft.close()}
      onDelete={id ? () => remove(id) : undefined}
    >
      <MemoryInBrief id={memoryId} />
      <DraftNotice resumed={form.resumed} />
      <TextField
        label="What do you remember?"
        hint={isShared ? 'You’ll both see this with the memory, and in the book.' : undefined}
        multiline
        autoFocus
        // Past the form's own limit, so that a long paste isn't cut, but within a private memory's.
        maxLength={TEXT_LIMITS.story}
        style={styles.words}
        {...form.textField('text')}
      />
      {saved?.private && (
        <PrivateSwitch {...form.field('private')} value={Boolean(form.values.private)} />
      )}
      <DraftNote draft={draft} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 140, fontFamily: fonts.serifItalic, fontSize: 17, lineHeight: 26 },
});
