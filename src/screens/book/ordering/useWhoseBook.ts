import { useFamily } from '../../../contexts/FamilyContext';

/** "Juno’s book" in a family with several journals, and otherwise "". */
export function useWhoseBook(journalId: string | null): string {
  const { journals } = useFamily();
  const name = journals.find(({ id }) => id === journalId)?.babyName;
  return journals.length > 1 && name ? `${name}’s book` : '';
}
