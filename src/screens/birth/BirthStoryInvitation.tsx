import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useRecord } from '../../hooks/useRecord';

/** Holds the birth story's place in the Birth chapter until it has been written. */
export function BirthStoryInvitation() {
  const navigation = useNavigation();
  if (useRecord('birthStory', 'birthStory').data !== null) return null;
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
