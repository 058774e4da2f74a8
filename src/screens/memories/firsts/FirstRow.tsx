import { dayOf } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { photosOf } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { EntryMarks } from '../../../components/entries/EntryMarks';
import { summarizeMemory } from '../../../components/entries/summarizeMemory';
import { PhotoView } from '../../../components/PhotoView';
import { Row } from '../../../components/Row';
import { TintedIcon } from '../../../components/TintedIcon';
import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import type { StoredRecord } from '../../../services/store/storedRecord';

const PICTURE_SIZE = 64;

export function FirstRow({ first }: { first: StoredRecord<'memory'> }) {
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const journal = useJournal();
  const { title, open, icon, tint } = summarizeMemory(first, dateWords);
  const [photo] = photosOf(first.data);
  const day = dayOf(first.data.occurredAt);
  return (
    <Row
      title={title}
      detail={ageLabel(journal.dates, day) ?? dateWords.fullDate(day)}
      lines={2}
      leading={
        photo ? (
          <PhotoView photo={photo} style={styles.photo} />
        ) : (
          <TintedIcon name={icon} tint={tint} size={PICTURE_SIZE} />
        )
      }
      trailing={<EntryMarks isPrivate={first.space === 'personal'} />}
      onPress={() => open(navigation)}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: PICTURE_SIZE, height: PICTURE_SIZE, borderRadius: PICTURE_SIZE * 0.3 },
});
