import { dayOf, instantAt, type Day } from '@plumlet/core/calendar/days';
import { UNKNOWN_BIRTH_TIME } from '@plumlet/core/records/family';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { InstantField } from '../../components/DateFields';
import type { Form } from '../../hooks/useForm';
import { space } from '../../styles/tokens';
import { bornAtOf, type BirthStoryValues } from './birthStoryForm';

/** `suggestedDay` shows until the parent chooses a day or a time. */
export function BornField({
  form,
  suggestedDay,
}: {
  form: Pick<Form<BirthStoryValues>, 'values' | 'field' | 'change'>;
  suggestedDay: Day;
}) {
  const { isTimeUnknown } = form.values;
  const bornAt = bornAtOf(form.values);
  const forgetTime = () =>
    form.change({ bornAt: instantAt(dayOf(bornAt), UNKNOWN_BIRTH_TIME), isTimeUnknown: true });
  return (
    <View>
      <InstantField
        label="Born"
        value={bornAt || instantAt(suggestedDay, UNKNOWN_BIRTH_TIME)}
        isTimeUnknown={isTimeUnknown}
        error={form.field('bornAt').error}
        onChange={(chosen, picked) =>
          form.change({
            bornAt: chosen,
            bornOn: dayOf(chosen),
            isTimeUnknown: isTimeUnknown && picked === 'day',
          })
        }
      />
      {!isTimeUnknown && (
        <Button
          tone="quiet"
          label="Leave the time out"
          onPress={forgetTime}
          style={styles.forget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ forget: { alignSelf: 'flex-end', marginBottom: -space.lg } });
