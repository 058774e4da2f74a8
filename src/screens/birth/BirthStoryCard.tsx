import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { StoryCard } from '../../components/entries/StoryCard';
import { Row } from '../../components/Row';
import { useRecord } from '../../hooks/useRecord';

/** Heads the Birth chapter: the story or, until it is written, an invitation to write it. */
export function BirthStoryCard() {
  const navigation = useNavigation();
  const story = useRecord('birthStory', 'birthStory').data;
  if (story === undefined) return null;
  if (story) return <StoryCard story={story} />;
  return (
    <Card padding="rows" tint="yellow">
      <Row
        title="Tell the birth story"
        detail="As much or as little as you like"
        icon="sunny-outline"
        tint="yellow"
        onPress={() => navigation.navigate('BirthStory')}
      />
    </Card>
  );
}
