import { measurementText } from '@plumlet/core/units/wording';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import type { StoredRecord } from '../../services/store/storedRecord';
import { LogList } from './LogList';
import { useLog } from './useLog';
import { WeightSheet } from './WeightSheet';

export function WeightScreen() {
  const { today, units, dateWords } = useFamily();
  const log = useLog('weightEntry');
  const [isAdding, setAdding] = useState(false);
  const [editing, setEditing] = useState<StoredRecord<'weightEntry'> | null>(null);

  return (
    <Screen
      bar={<TopBar title="Weight" />}
      scrolls={false}
      footer={<Button label="Add a weight" icon="add" onPress={() => setAdding(true)} />}
    >
      <Loaded query={log}>
        {(entries) => (
          <LogList
            title="Your weights"
            items={entries}
            keyOf={({ id }) => id}
            rowOf={(entry) => ({
              title: measurementText('adultWeightKg', entry.data.kg, units),
              detail: dateWords.friendlyDate(entry.data.date, today),
              icon: 'scale-outline',
              tint: 'yellow',
              onPress: () => setEditing(entry),
            })}
            log={log}
          >
            <Notice icon="lock-closed-outline">
              Only you see this. It stays out of the timeline and the book.
            </Notice>
            {entries.length === 0 && (
              <EmptyState
                icon="scale-outline"
                tint="yellow"
                message="A place to note your weight, as often or as rarely as you like."
              />
            )}
          </LogList>
        )}
      </Loaded>
      {isAdding && <WeightSheet entry={null} onClose={() => setAdding(false)} />}
      {editing && <WeightSheet entry={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
