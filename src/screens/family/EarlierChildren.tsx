import { countOf } from '@plumlet/core/calendar/wording';
import { childLabel, journalLabel } from '@plumlet/core/family/labels';
import { useNavigation } from '@react-navigation/native';

import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readEarlierChildren } from '../../services/family/earlierChildren';
import { TIMELINE_KINDS } from '../../services/journal/timeline';

interface Props {
  chosenIds: Record<string, string>;
  onChange: (chosenIds: Record<string, string>) => void;
}

/** Asks which of this garden's children each child of the earlier garden is. */
export function EarlierChildren({ chosenIds, onChange }: Props) {
  const navigation = useNavigation();
  const { journals } = useFamily();
  const { data: earlier = [] } = useStoreQuery({
    key: ['earlierChildren'],
    topics: ['child', ...TIMELINE_KINDS],
    read: ({ database }) => readEarlierChildren(database),
  });
  const choices = journals.flatMap((journal) =>
    journal.children.map((child) => ({
      id: child.id,
      label:
        journal.children.length > 1 ? childLabel(child, journal) : journalLabel(journal, journals),
    })),
  );

  return earlier.map(({ id, name, entryCount, likelyId }, index) => (
    <Field
      key={id}
      label={`Who is ${name || (earlier.length > 1 ? `child ${index + 1}` : 'your little one')} in this garden?`}
      hint={`For ${countOf(entryCount, 'entry', 'entries')}, shared or private`}
    >
      <ChipGroup>
        {choices.map((choice) => (
          <Chip
            key={choice.id}
            label={choice.label}
            selected={choice.id === (chosenIds[id] ?? likelyId)}
            onPress={() => onChange({ ...chosenIds, [id]: choice.id })}
          />
        ))}
        <Chip label="Add a child…" onPress={() => navigation.navigate('AddChild')} />
      </ChipGroup>
    </Field>
  ));
}
