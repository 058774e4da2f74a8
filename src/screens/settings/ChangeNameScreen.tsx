import { nameChangeSchema } from '@plumlet/core/api/account';

import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import type { ScreenProps } from '../../navigation/routes';

export function ChangeNameScreen({ navigation }: ScreenProps<'ChangeName'>) {
  const { api, sync } = useAccount();
  const form = useForm({
    initialValues: { displayName: useFamily().user.displayName },
    schema: nameChangeSchema,
    async onSubmit(values) {
      await api.post('/account/name', values);
      await sync.records();
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Your name" form={form}>
      <TextField
        label="Name"
        hint="Shown beside what you write"
        autoComplete="given-name"
        returnKeyType="done"
        onSubmitEditing={form.submit}
        {...form.textField('displayName')}
      />
    </FormScreen>
  );
}
