import { dayOf } from '@plumlet/core/calendar/days';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { useFamily } from '../../contexts/FamilyContext';
import type { ScreenProps } from '../../navigation/routes';
import { memoryOf, type Story } from '../../services/journal/stories';
import { space, TOUCH_SIZE } from '../../styles/tokens';

/** Leads from the full-screen photo to its memory, which takes the viewer's place. */
export function MemoryLink({ story }: { story: Story }) {
  const navigation = useNavigation<ScreenProps<'Photos'>['navigation']>();
  const { dateWords } = useFamily();
  const { title, occurredAt } = memoryOf(story);
  const date = dateWords.fullDate(dayOf(occurredAt));
  const route = story.kind === 'memory' ? 'Memory' : 'BirthStory';
  return (
    <Tappable onPress={() => navigation.replace(route, { id: story.id })} style={styles.link}>
      <View style={styles.words}>
        <AppText variant="strong" color="onViewer" numberOfLines={1}>
          {title.trim() || date}
        </AppText>
        {title.trim() ? (
          <AppText variant="caption" color="secondaryOnViewer">
            {date}
          </AppText>
        ) : null}
      </View>
      <AppText variant="label" color="onViewer">
        See memory
      </AppText>
      <Icon name="arrow-forward" size={18} color="onViewer" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  words: { flex: 1 },
});
