import { dayOf } from '@plumlet/core/calendar/days';
import { fullDate } from '@plumlet/core/calendar/wording';
import type { BirthStory } from '@plumlet/core/records/family';
import { photosOf } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Loaded } from '../../components/Loaded';
import { RetryBadge } from '../../components/RetryBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useRecord } from '../../hooks/useRecord';
import { deleteEmptyBirthStory, holdsWordsOrPhotos } from '../../services/pregnancy/birthStory';
import type { StoredRecord } from '../../services/store/storedRecord';
import { MemoryPhoto } from '../memories/MemoryPhoto';
import { MemoryWords } from '../memories/MemoryWords';
import { birthFacts } from './birthFacts';
import { BirthStoryEditorScreen } from './BirthStoryEditorScreen';

/** The story to read or, until there is one, its editor. */
export function BirthStoryScreen() {
  const story = useRecord('birthStory', 'birthStory');
  return <Loaded query={story}>{(record) => <ReadOrWrite record={record} />}</Loaded>;
}

function ReadOrWrite({ record }: { record: StoredRecord<'birthStory'> | null }) {
  const navigation = useNavigation();
  // Decided once, so that the other parent's story can't close the editor in mid-sentence.
  const [isNew] = useState(record === null);
  if (isNew) return <BirthStoryEditorScreen />;

  const edit = (
    <IconButton
      icon="create-outline"
      label="Edit"
      onPress={() => navigation.navigate('BirthStoryEditor')}
    />
  );
  return (
    <Screen bar={<TopBar title="Birth story" right={edit} />}>
      {record ? (
        <Story story={record.data} />
      ) : (
        <EmptyState icon="sunny-outline" message="The birth story was deleted." />
      )}
    </Screen>
  );
}

function Story({ story }: { story: BirthStory }) {
  const navigation = useNavigation();
  const account = useAccount();
  const { babyName, units } = useFamily();
  const [isDeleting, setDeleting] = useState(false);

  async function remove() {
    await deleteEmptyBirthStory(account);
    navigation.goBack();
  }

  return (
    <>
      <ScreenHeading
        eyebrow={fullDate(dayOf(story.bornAt))}
        title={`Welcome, ${babyName || 'little one'}`}
      >
        {birthFacts(story, units)}
      </ScreenHeading>
      <KeptCopyNotice recordId="birthStory" />
      <RetryBadge mediaIds={story.mediaIds} />
      {story.text ? (
        <MemoryWords memory={{ type: 'photo', text: story.text }} />
      ) : (
        <EmptyState
          icon="sunny-outline"
          tint="yellow"
          message="There is room here for the story, whenever you feel like telling it."
          action={{
            label: 'Write the story',
            onPress: () => navigation.navigate('BirthStoryEditor'),
          }}
        />
      )}
      {photosOf(story).map((photo, index, { length }) => (
        <MemoryPhoto
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1} of ${length}`}
          isFullWidth={false}
          onPress={() => navigation.navigate('Photos', { id: 'birthStory', photoId: photo.id })}
        />
      ))}
      {!holdsWordsOrPhotos(story) && (
        <Button tone="quiet" label="Delete the birth story" onPress={() => setDeleting(true)} />
      )}
      {isDeleting && (
        <ConfirmSheet
          title="Delete the birth story?"
          message="It has no words or photos. Its time, place and measurements go, and the birth date stays."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
