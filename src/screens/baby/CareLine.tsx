import { toInstant } from '@plumlet/core/calendar/days';
import { isRecent } from '@plumlet/core/care/timers';
import { careKindsText, statusText } from '@plumlet/core/care/wording';
import { CARE_KINDS, type CareEntry } from '@plumlet/core/records/logs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { factLine } from '../../components/entries/byline';
import { useFamily } from '../../contexts/FamilyContext';
import { useMinute } from '../../hooks/useNow';
import { space, TOUCH_SIZE } from '../../styles/tokens';

interface Props {
  /** Given for a twin. */
  name?: string;
  entries: (CareEntry | null)[];
}

/** Keeps the last two words together, so that no time stands alone on a line. */
const withoutWidow = (text: string) => text.replace(/ (?=[^ ]+$)/, '\u00A0');

/** Tells of the last entries. It has room for a second line, so that no button moves when it wraps. */
export function CareLine({ name, entries }: Props) {
  const { units, today, dateWords } = useFamily();
  const now = toInstant(new Date(useMinute()));
  const facts = entries.map(
    (entry) => entry && isRecent(entry, today) && statusText(entry, units, now, dateWords),
  );
  return (
    <View style={styles.line}>
      {name && (
        <AppText variant="strong" role="heading" numberOfLines={1} style={styles.name}>
          {name}
        </AppText>
      )}
      <AppText variant="caption" style={styles.facts}>
        {withoutWidow(factLine(...facts)) || careKindsText(CARE_KINDS)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flex: 1,
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs + 2,
    paddingVertical: space.xs,
  },
  name: { flexShrink: 0, maxWidth: '40%' },
  facts: { flex: 1 },
});
