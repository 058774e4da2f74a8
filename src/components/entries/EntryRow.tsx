import { dayOf } from '@plumlet/core/calendar/days';
import { isRunning, stoppedAt } from '@plumlet/core/care/timers';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { childOf, type Journal } from '@plumlet/core/family/journals';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { TimelineEntry } from '../../services/journal/timeline';
import { RetryBadge } from '../RetryBadge';
import { Row } from '../Row';
import { bylineOf, factLine, rejectionText, timeOfEntry, twinOf, whenBeneath } from './byline';
import { EntryMarks } from './EntryMarks';
import { EntryPicture } from './EntryPicture';
import { summarize } from './summarize';

interface Props {
  entry: TimelineEntry;
  /** False under a heading that already names the day. */
  showsDay?: boolean;
}

/** A timer that was running when a child began to rest mustn't read "still going". */
function asShown(entry: TimelineEntry, journals: Journal[]): TimelineEntry {
  if (entry.kind !== 'careEntry' || !isRunning(entry.data)) return entry;
  const { restingSince } = childOf(journals, entry.childId);
  return restingSince ? { ...entry, data: stoppedAt(entry.data, entry.data.start) } : entry;
}

export function EntryRow({ entry, showsDay = true }: Props) {
  const navigation = useNavigation();
  const family = useFamily();
  const { dateWords } = family;
  const journal = useJournal();
  const { title, special, note, open, ...picture } = summarize(
    asShown(entry, family.journals),
    family,
  );
  const happenedAt = entry.happenedAt ?? family.today;
  const day = dayOf(happenedAt);
  const isPrivate = entry.space === 'personal';

  const facts = factLine(
    twinOf(entry, journal),
    showsDay && whenBeneath(title, happenedAt, family),
    showsDay && entry.kind === 'memory'
      ? ageLabel(journal.dates, day)
      : timeOfEntry(entry, dateWords),
    (isPrivate || entry.authorId !== family.user.id) && bylineOf(entry, family),
    note?.trim(),
  );
  return (
    <View>
      <Row
        title={title}
        detail={entry.rejection ? rejectionText(entry.rejection) : facts}
        lines={entry.rejection ? undefined : 2}
        leading={<EntryPicture {...picture} />}
        trailing={<EntryMarks isSpecial={special} isPrivate={isPrivate} />}
        onPress={() => open(navigation)}
      />
      {'mediaIds' in entry.data && <RetryBadge stories={[entry.data]} />}
    </View>
  );
}
