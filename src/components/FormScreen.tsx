import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { useAction } from '../hooks/useAction';
import type { Form } from '../hooks/useForm';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { ProblemNotice } from './ProblemNotice';
import { Screen } from './Screen';
import { FormBar } from './TopBar';

interface Props {
  title: string;
  form: Pick<Form<never>, 'isChanged' | 'isSubmitting' | 'problem' | 'submit'>;
  /** Runs when the parent chooses to leave without saving. */
  onDiscard?: () => Promise<void>;
  /** Adds a Delete button. The screen closes when this succeeds. */
  onDelete?: () => Promise<unknown>;
  children: ReactNode;
}

/** A form with Cancel and Save in its bar. It asks before what was typed is thrown away. */
export function FormScreen({ title, form, onDiscard, onDelete, children }: Props) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const deletion = useAction(async () => {
    await onDelete?.();
    navigation.goBack();
  });

  const isClosing = form.isSubmitting || deletion.isBusy;
  usePreventRemove(form.isChanged && !isClosing, ({ data }) => setLeaving(data.action));

  return (
    <Screen
      bar={
        <FormBar
          title={title}
          onCancel={() => navigation.goBack()}
          onSave={form.submit}
          isSaving={form.isSubmitting}
        />
      }
      footer={form.problem ? <ProblemNotice problem={form.problem} /> : null}
    >
      {children}
      <ProblemNotice problem={deletion.problem} />
      {onDelete && (
        <Button tone="danger" icon="trash-outline" label="Delete" onPress={deletion.run} />
      )}
      {leaving && (
        <ConfirmSheet
          title="Leave without saving?"
          message="What you changed here won’t be kept."
          confirmLabel="Leave"
          cancelLabel="Keep editing"
          onConfirm={async () => {
            await onDiscard?.();
            navigation.dispatch(leaving);
          }}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
