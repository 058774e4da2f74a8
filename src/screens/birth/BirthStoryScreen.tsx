import { dayOf } from '@plumlet/core/calendar/days';
import { nounOf } from '@plumlet/core/photos/wording';
import { photosOf } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';

import { DraftOffer } from '../../components/DraftOffer';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Loaded } from '../../components/Loaded';
import { RetryBadge } from '../../components/RetryBadge';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { JournalOf } from '../../contexts/JournalContext';
import type { ScreenProps } from '../../navigation/routes';
import type { StoredRecord } from '../../services/store/storedRecord';
import { MemoryPhoto } from '../memories/MemoryPhoto';
import { MemoryWords } from '../memories/MemoryWords';
import { birthFacts } from './birthFacts';
import { DeleteStoryButton } from './DeleteStoryButton';
import { useBirthStory } from './useBirthStory';

export function BirthStoryScreen({ route, navigation }: ScreenProps<'BirthStory'>) {
  const { id } = route.params;
  const { query, child } = useBirthStory(id);
  const edit = () => navigation.navigate('BirthStoryEditor', { id });
  const share = () => navigation.navigate('ShareMemory', { id });
  const buttons = query.data && (
    <>
      <IconButton icon="share-outline" label="Share as a picture" onPress={share} />
      <IconButton icon="create-outline" label="Edit" onPress={edit} />
    </>
  );

  return (
    <JournalOf childIds={[child.id]}>
      <Screen bar={<TopBar title="Birth story" right={buttons} />}>
        <Loaded query={query}>
          {(record) =>
            record ? (
              <Story record={record} name={child.name} onEdit={edit} />
            ) : (
              <EmptyState icon="sunny-outline" message="The birth story was deleted." />
            )
          }
        </Loaded>
      </Screen>
    </JournalOf>
  );
}

interface Props {
  record: StoredRecord<'birthStory'>;
  name: string;
  onEdit: () => void;
}

function Story({ record, name, onEdit }: Props) {
  const navigation = useNavigation();
  const { units, dateWords } = useFamily();
  const { id, data: story } = record;

  return (
    <>
      <ScreenHeading
        eyebrow={dateWords.fullDate(dayOf(story.bornAt))}
        title={`Welcome, ${name || 'little one'}`}
      >
        {birthFacts(story, units, dateWords)}
      </ScreenHeading>
      <DraftOffer name={id} title="Finish your changes" onPress={onEdit} />
      <KeptCopyNotice recordId={id} />
      <RetryBadge stories={[story]} givesReason />
      {story.text ? (
        <MemoryWords memory={{ type: 'photo', text: story.text }} />
      ) : (
        <EmptyState
          icon="sunny-outline"
          tint="yellow"
          message="There is room here for the story, whenever you feel like telling it."
          action={{
            label: 'Write the story',
            onPress: onEdit,
          }}
        />
      )}
      {photosOf(story).map((photo, index, { length }) => (
        <MemoryPhoto
          key={photo.id}
          photo={photo}
          label={`${nounOf(photo)} ${index + 1} of ${length}`}
          isFullWidth={false}
          onPress={() => navigation.navigate('Photos', { id, photoId: photo.id })}
        />
      ))}
      <DeleteStoryButton story={record} />
    </>
  );
}
