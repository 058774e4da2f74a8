import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { DRAFT_WAITS } from '../../components/DraftOffer';
import { StoryCard } from '../../components/entries/StoryCard';
import { Row } from '../../components/Row';
import { useHasDraft } from '../../hooks/useHasDraft';
import { useBirthStories } from './useBirthStory';

/** Heads the Birth chapter: each child's story or, until it is written, an invitation to write it. */
export function BirthStoryCards() {
  const navigation = useNavigation();
  const hasDraft = useHasDraft();
  return useBirthStories().map(({ id, name, story }) =>
    story ? (
      <StoryCard key={id} story={story} />
    ) : (
      <Card key={id} padding="rows" tint="yellow">
        <Row
          title={name ? `Tell ${name}’s birth story` : 'Tell the birth story'}
          detail={hasDraft(id) ? DRAFT_WAITS : 'As much or as little as you like'}
          icon="sunny-outline"
          tint="yellow"
          onPress={() => navigation.navigate('BirthStoryEditor', { id })}
        />
      </Card>
    ),
  );
}
