import { dayOf } from '@plumlet/core/calendar/days';
import { listText } from '@plumlet/core/calendar/wording';
import { babiesOf, isInCare } from '@plumlet/core/care/babies';
import { careKindsText } from '@plumlet/core/care/wording';
import { useNavigation } from '@react-navigation/native';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { CareDay } from '../../services/care/careDays';
import { Row } from '../Row';
import { factLine } from './byline';
import { EntryRow } from './EntryRow';

interface Props {
  careDay: CareDay;
  /** False under a heading that already names the day. */
  showsDay?: boolean;
}

/** A day's care as one row, which opens that day of the Baby log. */
export function CareDayRow({ careDay, showsDay = true }: Props) {
  const navigation = useNavigation();
  const { today, dateWords } = useFamily();
  const allBabies = babiesOf([useJournal()]);
  if (careDay.onlyEntry) return <EntryRow entry={careDay.onlyEntry} showsDay={showsDay} />;

  const day = dayOf(careDay.happenedAt);
  const babies = allBabies.filter(({ id }) => careDay.childIds.includes(id));
  const childId = (babies.find(isInCare) ?? babies[0])?.id;
  return (
    <Row
      icon="list-outline"
      tint="violet"
      title={careKindsText(careDay.careKinds)}
      detail={factLine(
        allBabies.length > 1 && listText(babies.map(({ label }) => label)),
        showsDay && dateWords.friendlyDate(day, today),
      )}
      onPress={() => navigation.navigate('CareLog', { day, childId })}
    />
  );
}
