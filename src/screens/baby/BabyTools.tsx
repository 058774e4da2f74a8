import { babyAge } from '@plumlet/core/family/ageLabel';
import { useNavigation } from '@react-navigation/native';
import { Platform } from 'react-native';

import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { ScreenHeading } from '../../components/ScreenHeading';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { CareCard } from './CareCard';

const HANDS_FREE_HINT =
  Platform.OS === 'android'
    ? 'Ask your assistant to “open wet diaper in Plumlet”, or hold the app’s icon.'
    : 'Ask Siri to “log a wet diaper in Plumlet”, or a feed, a sleep or a nap.';

/** The Log tab's section for a baby who is here. */
export function BabyTools() {
  const navigation = useNavigation();
  const { today } = useFamily();
  const { dates } = useJournal();
  if (!dates.birthDate) return null;

  return (
    <>
      {dates.restingSince ? (
        <ScreenHeading eyebrow="Kept for you" title="Baby logs" />
      ) : (
        <ScreenHeading eyebrow={babyAge(dates.birthDate, today)} title="Everyday care" />
      )}
      <CareCard />
      <Card padding="rows">
        <Row
          icon="list-outline"
          tint="violet"
          title="Baby log"
          detail={
            dates.restingSince ? 'Feeds, diapers and sleep' : 'Look back, or add an earlier entry'
          }
          onPress={() => navigation.navigate('CareLog')}
        />
        <Row
          icon="ruler"
          tint="yellow"
          title="Growth"
          detail="Weight, length and head"
          onPress={() => navigation.navigate('GrowthLog')}
        />
        {!dates.restingSince && (
          <Row icon="mic-outline" title="Hands full?" detail={HANDS_FREE_HINT} />
        )}
      </Card>
    </>
  );
}
