import { dayOf } from '@plumlet/core/calendar/days';
import { agoText } from '@plumlet/core/garden/lookingBack';
import { photosOf } from '@plumlet/core/records/memory';
import { firstWordsOf, titleOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { MEMORY_APPEARANCE } from '../../components/entries/summarizeMemory';
import { PhotoView } from '../../components/PhotoView';
import { Tappable } from '../../components/Tappable';
import { TintedIcon } from '../../components/TintedIcon';
import { useFamily } from '../../contexts/FamilyContext';
import type { StoredRecord } from '../../services/store/storedRecord';
import { space } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

export function LookBackCard({ memory: { id, data } }: { memory: StoredRecord<'memory'> }) {
  const navigation = useNavigation();
  const { today, dateWords } = useFamily();
  const [photo] = photosOf(data);
  const { icon, tint } = MEMORY_APPEARANCE[data.type];
  const words = firstWordsOf(data) || photo?.caption;

  return (
    <Card padding="none">
      <Tappable onPress={() => navigation.navigate('Memory', { id })} style={styles.card}>
        {photo ? (
          <View style={styles.photo}>
            <PhotoView photo={photo} style={StyleSheet.absoluteFill} />
          </View>
        ) : (
          <View style={styles.icon}>
            <TintedIcon name={icon} tint={tint} size={56} />
          </View>
        )}
        <View style={styles.words}>
          <AppText variant="eyebrow">{agoText(dayOf(data.occurredAt), today)}</AppText>
          <AppText variant="button" numberOfLines={2}>
            {titleOf(data, dateWords)}
          </AppText>
          {words ? (
            <AppText numberOfLines={2} style={styles.excerpt}>
              {words}
            </AppText>
          ) : null}
        </View>
      </Tappable>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  photo: { width: '37%', minHeight: 112 },
  icon: { justifyContent: 'center', paddingLeft: space.lg, paddingVertical: space.lg },
  words: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  excerpt: { fontFamily: fonts.serif },
});
