import { chapterOfMemory, isEndedOrBetween } from '@plumlet/core/family/chapters';
import { namesOf } from '@plumlet/core/family/children';
import { pastInstant } from '@plumlet/core/family/dateRules';
import { childIdsOf, journalsOfMemory, journalToShow } from '@plumlet/core/family/journals';
import { text, TEXT_LIMITS } from '@plumlet/core/records/fields';
import type { MemoryType } from '@plumlet/core/records/memory';
import { stillFirst } from '@plumlet/core/writing/firsts';
import {
  blankValues,
  isBlank,
  mediaIdsOf,
  memoryOf,
  letterDefaultsFor,
  valuesOf,
  type MemoryValues,
} from '@plumlet/core/writing/memoryValues';
import { useNavigation } from '@react-navigation/native';
import { object, string } from 'yup';

import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { useDraftForm } from '../../hooks/useDraftForm';
import type { NewMemoryDefaults, OpenedMemory } from '../../services/writing/openMemory';

const WHEN_BLANK: Record<MemoryType, string> = {
  photo: 'Add a photo or a few words, then save.',
  voice: 'Record something or write a few words, then save.',
  letter: 'Write a line of your letter, then save.',
  moment: 'Write a few words, then save.',
};

const schema = object({
  title: text(TEXT_LIMITS.title),
  text: text(TEXT_LIMITS.story),
  occurredAt: pastInstant(),
  dateSource: string().notOneOf(['unknown'], 'Choose its day, then save. A guess is fine.'),
  type: string().test('not-blank', (_type, context) => {
    const values = context.parent as MemoryValues;
    return !isBlank(values) || context.createError({ message: WHEN_BLANK[values.type] });
  }),
});

export function useMemoryForm({ id, saved, draft }: OpenedMemory, defaults: NewMemoryDefaults) {
  const navigation = useNavigation();
  const { records } = useAccount();
  const { haptics } = useServices();
  const { journals, user } = useFamily();
  const openJournal = useJournal();
  const showSnackbar = useSnackbar();
  const defaultChapter = openJournal.chapters.find((chapter) => chapter.id === defaults.chapterId);

  const journalFor = (values: MemoryValues) => journalToShow(journals, values, openJournal);

  function letterDefaultsOf(values: MemoryValues) {
    // Around a pregnancy that ended, the name would be that baby's, unasked, or else the next one's.
    const names = journalsOfMemory(journals, values).map(({ babyName, chapters }) => ({
      name: isEndedOrBetween(chapterOfMemory(chapters, values)) ? 'you' : babyName,
    }));
    return letterDefaultsFor(namesOf(names), user.displayName);
  }

  const form = useDraftForm({
    draft,
    current: saved,
    toValues: (memory) =>
      memory
        ? valuesOf(memory)
        : {
            ...blankValues(defaults.type, defaultChapter, childIdsOf(openJournal)),
            first: defaults.first,
          },
    toData: (values) => memoryOf(values, letterDefaultsOf(values)),
    schema,
    mediaIdsOf,
    isBlank,
    save: (transaction, { base, data }) =>
      records.saveIn(transaction, { kind: 'memory', id, base, data: stillFirst(base, data) }),
    onSaved(values) {
      haptics.success();
      showSnackbar(`Kept in “${chapterOfMemory(journalFor(values).chapters, values).title}”`);
      if (navigation.isFocused()) navigation.goBack();
    },
  });
  const journal = journalFor(form.values);
  return {
    ...form,
    memoryId: id,
    saved,
    draft,
    journal,
    letterDefaults: letterDefaultsOf(form.values),
    chapter: chapterOfMemory(journal.chapters, form.values),
    /** True when it was opened with “Keep a first”. */
    isForFirst: defaults.first,
    offersIdeas: !journal.dates.restingSince,
  };
}

export type MemoryForm = ReturnType<typeof useMemoryForm>;
