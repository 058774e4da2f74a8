import { dayOf } from '@plumlet/core/calendar/days';
import { countOf } from '@plumlet/core/calendar/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { factLine } from '../../components/entries/byline';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { headlineOf, MEMORY_APPEARANCE } from '../../components/entries/summarizeMemory';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryDraft } from '../../services/store/memoryDrafts';
import { space } from '../../styles/tokens';

interface Props {
  drafts: MemoryDraft[];
  onOpen: (id: string) => void;
}

/** Lists every draft but the open one. */
export function OtherDrafts({ drafts, onOpen }: Props) {
  const { today, dateWords } = useFamily();
  const [isOpen, setOpen] = useState(false);
  if (drafts.length === 0) return null;

  function choose(id: string) {
    setOpen(false);
    onOpen(id);
  }

  return (
    <>
      <Button
        tone="quiet"
        icon="bookmarks-outline"
        label={countOf(drafts.length, 'other draft')}
        onPress={() => setOpen(true)}
        style={styles.link}
      />
      {isOpen && (
        <Sheet title="Your drafts" onClose={() => setOpen(false)}>
          <View>
            {drafts.map(({ id, isOfSavedMemory, values }) => (
              <Row
                key={id}
                leading={
                  <EntryPicture
                    {...MEMORY_APPEARANCE[values.type]}
                    photoId={values.photos[0]?.id}
                  />
                }
                title={headlineOf(values)}
                detail={factLine(
                  dateWords.friendlyDate(dayOf(values.occurredAt), today),
                  isOfSavedMemory && 'Changes to a saved memory',
                )}
                lines={2}
                onPress={() => choose(id)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -space.sm } });
