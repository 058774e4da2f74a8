import { countOf } from '@plumlet/core/calendar/wording';
import type { MemoryType } from '@plumlet/core/records/memory';
import { headlineOf } from '@plumlet/core/writing/memoryTitle';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { factLine, whenBeneath } from '../../components/entries/byline';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { MEMORY_APPEARANCE } from '../../components/entries/summarizeMemory';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoryDraft } from '../../services/store/memoryDrafts';
import { space } from '../../styles/tokens';

const OFFERS: Record<MemoryType, string> = {
  photo: 'Carry on with your draft',
  voice: 'Carry on with your voice note',
  letter: 'Carry on with your letter',
  moment: 'Carry on with your moment',
};

interface Props {
  drafts: MemoryDraft[];
  offered?: MemoryDraft;
  onOpen: (id: string) => void;
}

/** Offers one draft by name, and lists every draft but the open one. */
export function OtherDrafts({ drafts, offered, onOpen }: Props) {
  const family = useFamily();
  const [isOpen, setOpen] = useState(false);
  const others = drafts.filter(({ id }) => id !== offered?.id);

  function choose(id: string) {
    setOpen(false);
    onOpen(id);
  }

  return (
    <>
      {offered && (
        <Card padding="rows" tint="teal">
          <Row
            leading={<DraftPicture draft={offered} />}
            title={OFFERS[offered.values.type]}
            detail={headlineOf(offered.values, family.dateWords)}
            lines={2}
            onPress={() => onOpen(offered.id)}
          />
        </Card>
      )}
      {others.length > 0 && (
        <Button
          tone="quiet"
          icon="bookmarks-outline"
          label={countOf(others.length, 'other draft')}
          onPress={() => setOpen(true)}
          style={styles.link}
        />
      )}
      {isOpen && (
        <Sheet title="Your drafts" onClose={() => setOpen(false)}>
          <View>
            {others.map((draft) => (
              <DraftRow key={draft.id} draft={draft} onPress={() => choose(draft.id)} />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

function DraftRow({ draft, onPress }: { draft: MemoryDraft; onPress: () => void }) {
  const family = useFamily();
  const title = headlineOf(draft.values, family.dateWords);
  return (
    <Row
      leading={<DraftPicture draft={draft} />}
      title={title}
      detail={factLine(
        whenBeneath(title, draft.values.occurredAt, family),
        draft.isOfSavedMemory && 'Changes to a saved memory',
      )}
      lines={2}
      onPress={onPress}
    />
  );
}

function DraftPicture({ draft: { values } }: { draft: MemoryDraft }) {
  return <EntryPicture {...MEMORY_APPEARANCE[values.type]} photo={values.photos[0]} />;
}

const styles = StyleSheet.create({ link: { marginVertical: -space.sm } });
