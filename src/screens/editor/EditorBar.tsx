import { StyleSheet, View } from 'react-native';

import { DRAFT_PROBLEM } from '../../components/DraftNote';
import { ProblemNotice } from '../../components/ProblemNotice';
import { FormBar } from '../../components/TopBar';
import { useObservable } from '../../hooks/useObservable';
import { space } from '../../styles/tokens';
import { DateQuestion } from './DateQuestion';
import type { MemoryForm } from './useMemoryForm';

interface Props {
  title: string;
  form: MemoryForm;
  onCancel: () => void;
}

/** Cancel and Save, and under them whatever blocks a save, however far the form has scrolled. */
export function EditorBar({ title, form, onCancel }: Props) {
  const hasDraftFailed = useObservable(form.draft.state) === 'failed';
  const error = form.field('type').error ?? form.field('occurredAt').error;
  const problem = form.problem ?? error ?? (hasDraftFailed && DRAFT_PROBLEM);
  return (
    <>
      <FormBar
        title={title}
        onCancel={onCancel}
        onSave={form.submit}
        isSaving={form.isSubmitting}
      />
      {problem || form.field('dateSource').error ? (
        <View style={styles.problem}>
          {problem ? <ProblemNotice problem={problem} /> : <DateQuestion form={form} />}
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  problem: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
});
