import { dayOf } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import type { FullDay } from '@plumlet/core/photos/fullestDays';
import { photosOf, type Memory } from '@plumlet/core/records/memory';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { factLine } from '../../components/entries/byline';
import { FormSheet } from '../../components/FormSheet';
import { PhotoView } from '../../components/PhotoView';
import { TextField } from '../../components/TextField';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useEntryEditor } from '../../hooks/useEntryEditor';
import { useRecord } from '../../hooks/useRecord';
import type { StoredRecord } from '../../services/store/storedRecord';
import { radius, space } from '../../styles/tokens';

const PHOTOS_SHOWN = 4;

const schema = object({ text: text(TEXT_LIMITS.story) });

/** A day that was just brought in, with the offer of a line for it. */
export function FullDayCard({ memoryId, photoCount }: FullDay) {
  const { dateWords } = useFamily();
  const { dates } = useJournal();
  const record = useRecord('memory', memoryId).data;
  const [isWriting, setWriting] = useState(false);
  if (!record) return null;
  const memory = record.data;

  return (
    <Card>
      <View>
        <AppText variant="button">{titleOf(memory, dateWords)}</AppText>
        <AppText variant="caption">
          {factLine(ageLabel(dates, dayOf(memory.occurredAt)), countOf(photoCount, 'photo'))}
        </AppText>
      </View>
      <FirstPhotos memory={memory} />
      {memory.text ? (
        <AppText variant="letter" numberOfLines={4}>
          {memory.text}
        </AppText>
      ) : null}
      <Button
        tone={memory.text ? 'quiet' : 'soft'}
        icon="create-outline"
        label={memory.text ? 'Change the line' : 'Add a line'}
        onPress={() => setWriting(true)}
      />
      {isWriting && <LineSheet record={record} onClose={() => setWriting(false)} />}
    </Card>
  );
}

function LineSheet({ record, onClose }: { record: StoredRecord<'memory'>; onClose: () => void }) {
  const { dateWords } = useFamily();
  const form = useEntryEditor({
    kind: 'memory',
    entry: record,
    schema,
    toValues: (memory) => ({ text: memory?.text ?? '' }),
    toData: (values) => ({ ...record.data, text: values.text.trim() }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={titleOf(record.data, dateWords)} form={form} onClose={onClose}>
      <FirstPhotos memory={record.data} />
      <TextField
        label="What happened?"
        placeholder="A line is plenty"
        multiline
        {...form.textField('text')}
      />
    </FormSheet>
  );
}

function FirstPhotos({ memory }: { memory: Memory }) {
  const photos = photosOf(memory).slice(0, PHOTOS_SHOWN);
  return (
    <View style={styles.photos}>
      {photos.map((photo) => (
        <PhotoView key={photo.id} id={photo.id} style={styles.photo} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', gap: space.xs },
  photo: {
    flex: 1,
    maxWidth: `${100 / PHOTOS_SHOWN}%`,
    aspectRatio: 1,
    borderRadius: radius.field,
  },
});
