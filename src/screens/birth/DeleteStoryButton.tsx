import { plusDays } from '@plumlet/core/calendar/days';
import { MAX_DAYS_OVERDUE } from '@plumlet/core/family/dateRules';
import { currentPregnancy } from '@plumlet/core/family/stage';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useAction } from '../../hooks/useAction';
import {
  deleteEmptyBirthStory,
  holdsWordsOrPhotos,
  takeBackBirth,
} from '../../services/pregnancy/birthStory';
import type { StoredRecord } from '../../services/store/storedRecord';

const TAKE_BACK = {
  one: {
    message:
      'If it was saved by mistake, the birth date goes with it and the garden goes back to the pregnancy. Any words and photos stay, as a memory.',
    confirmLabel: 'Baby isn’t here yet',
  },
  twins: {
    message:
      'If the birth was saved by mistake, each baby’s story and birth date go, and the garden goes back to the pregnancy. Any words and photos stay, as memories.',
    confirmLabel: 'They aren’t here yet',
  },
};

/** Deletes an empty story. While the pregnancy could still be going on, it takes back the birth too. */
export function DeleteStoryButton({ story }: { story: StoredRecord<'birthStory'> }) {
  const navigation = useNavigation();
  const account = useAccount();
  const journal = useJournal();
  const { today } = useFamily();
  const [isAsking, setAsking] = useState(false);

  const deleteStory = async () => {
    await deleteEmptyBirthStory(account, story.id);
    navigation.goBack();
  };
  const takeBack = async () => {
    await takeBackBirth(account, journal);
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home' }));
  };
  const onlyTheStory = useAction(deleteStory);

  const dueDate = currentPregnancy(journal.dates)?.dueDate;
  const mayBePregnant =
    dueDate && today <= plusDays(dueDate, MAX_DAYS_OVERDUE) && !journal.dates.restingSince;
  const isEmpty = !holdsWordsOrPhotos(story.data);
  if (!mayBePregnant && !isEmpty) return null;

  const areTwins = journal.children.filter(({ birthDate }) => birthDate).length > 1;
  const sheet = {
    title: 'Delete the birth story?',
    cancelLabel: 'Keep it',
    onClose: () => setAsking(false),
  };
  return (
    <>
      <Button tone="quiet" label="Delete the birth story" onPress={() => setAsking(true)} />
      {isAsking && mayBePregnant && (
        <ConfirmSheet
          {...sheet}
          {...(areTwins ? TAKE_BACK.twins : TAKE_BACK.one)}
          onConfirm={takeBack}
        >
          <ProblemNotice problem={onlyTheStory.problem} />
          {isEmpty && (
            <Button tone="soft" label="Delete only the story" onPress={onlyTheStory.run} />
          )}
        </ConfirmSheet>
      )}
      {isAsking && !mayBePregnant && (
        <ConfirmSheet
          {...sheet}
          message="It has no words or photos. Its time, place and measurements go, and the birth date stays."
          confirmLabel="Delete"
          onConfirm={deleteStory}
        />
      )}
    </>
  );
}
