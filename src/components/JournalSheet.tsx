import { journalLabel } from '@plumlet/core/family/labels';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { plantOn } from '@plumlet/core/garden/plantOn';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useFamily } from '../contexts/FamilyContext';
import { useJournal, useOpenJournal } from '../contexts/JournalContext';
import { PlantThumbnail } from './garden/PlantThumbnail';
import { RadioRow } from './RadioRow';
import { Row } from './Row';
import { Sheet } from './Sheet';

/** Behind the name pill: the family's journals to switch between, and the way to add one. */
export function JournalSheet({ onClose }: { onClose: () => void }) {
  const navigation = useNavigation();
  const { journals, today } = useFamily();
  const openId = useJournal().id;
  const openJournal = useOpenJournal();

  function choose(id: string) {
    onClose();
    openJournal(id);
  }

  function addChild() {
    onClose();
    navigation.navigate('AddChild');
  }

  return (
    <Sheet title="In your garden" onClose={onClose}>
      <View>
        {journals.length > 1 && (
          <View role="radiogroup" aria-label="Journal">
            {journals.map((journal) => (
              <RadioRow
                key={journal.id}
                title={journalLabel(journal, journals)}
                detail={gardenOn(journal.dates, today).caption}
                leading={<PlantThumbnail plant={plantOn(journal, today)} />}
                isChosen={journal.id === openId}
                onPress={() => choose(journal.id)}
              />
            ))}
          </View>
        )}
        <Row
          icon="add"
          tint="violet"
          title="Add a child"
          detail="A sibling or a twin"
          onPress={addChild}
        />
      </View>
    </Sheet>
  );
}
