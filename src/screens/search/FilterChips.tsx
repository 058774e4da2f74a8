import { journalLabel } from '@plumlet/core/family/labels';
import { MEMORY_TYPES } from '@plumlet/core/records/memory';

import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { MEMORY_PLURALS } from '../../components/entries/summarizeMemory';
import { useFamily } from '../../contexts/FamilyContext';
import type { SearchFilters } from '../../services/journal/search';

interface Props {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: Props) {
  const { user, family, journals } = useFamily();
  const authors = family && family.members.length > 1 ? family.members : [];
  return (
    <ChipStrip>
      {journals.length > 1 &&
        journals.map((journal) => (
          <Chip
            key={journal.id}
            label={journalLabel(journal, journals)}
            selected={filters.journalId === journal.id}
            onPress={() =>
              onChange({
                ...filters,
                journalId: filters.journalId === journal.id ? null : journal.id,
              })
            }
          />
        ))}
      <Chip
        label="Special"
        selected={filters.specialOnly}
        onPress={() => onChange({ ...filters, specialOnly: !filters.specialOnly })}
      />
      {MEMORY_TYPES.map((type) => (
        <Chip
          key={type}
          label={MEMORY_PLURALS[type]}
          selected={filters.type === type}
          onPress={() => onChange({ ...filters, type: filters.type === type ? null : type })}
        />
      ))}
      {authors.map(({ id, displayName }) => (
        <Chip
          key={id}
          label={id === user.id ? 'By you' : `By ${displayName}`}
          selected={filters.authorId === id}
          onPress={() => onChange({ ...filters, authorId: filters.authorId === id ? null : id })}
        />
      ))}
    </ChipStrip>
  );
}
