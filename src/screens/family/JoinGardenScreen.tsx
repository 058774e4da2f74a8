import { inviteCodeSchema } from '@plumlet/core/api/family';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useForm } from '../../hooks/useForm';
import { joinFamily } from '../../services/family/invites';
import { fonts } from '../../styles/typography';
import { CycleAndWeightSwitch } from '../cycle/CycleAndWeightSwitch';

export function JoinGardenScreen() {
  const account = useAccount();
  const { family, showsCycleAndWeight, hasCycleOrWeight } = useFamily();
  const form = useForm({
    initialValues: { code: '', showsCycleAndWeight: showsCycleAndWeight && hasCycleOrWeight },
    schema: inviteCodeSchema,
    async onSubmit({ code, ...answer }) {
      await joinFamily(account, code);
      await account.records.update('settings', 'settings', answer);
    },
  });

  return (
    <Screen bar={<TopBar title="Join a garden" />}>
      <ScreenHeading eyebrow="You’re invited" title="Enter your partner’s code">
        They can make one on the Family page of their Plumlet.
      </ScreenHeading>
      {family && (
        <Notice tint="yellow" icon="lock-closed-outline">
          Their garden takes the place of the one you started. What you wrote stays with you as
          private, and you can share it all in one step afterwards.
        </Notice>
      )}
      <TextField
        label="Invite code"
        hint="8 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        style={styles.code}
        {...form.textField('code')}
      />
      <Card padding="rows">
        <CycleAndWeightSwitch {...form.field('showsCycleAndWeight')} />
      </Card>
      <ProblemNotice problem={form.problem} />
      <Button label="Join the garden" busy={form.isSubmitting} onPress={form.submit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.bold, fontSize: 23, letterSpacing: 3 },
});
