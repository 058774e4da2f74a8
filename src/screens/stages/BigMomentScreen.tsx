import { JOURNAL_KINDS, journalWithId, type Journal } from '@plumlet/core/family/journals';
import { gardenOn } from '@plumlet/core/garden/gardenOn';
import { plantOn } from '@plumlet/core/garden/plantOn';
import type { MemoryType } from '@plumlet/core/records/memory';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { GardenScene } from '../../components/garden/GardenScene';
import { Loaded } from '../../components/Loaded';
import { Tile, TileGroup } from '../../components/Tile';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useOnMount } from '../../hooks/useOnMount';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { readJournals } from '../../services/store/journals';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';
import { bigMomentWords } from './bigMomentWords';

/** In letters. A longer title is set smaller, to leave a small phone room for the plant. */
const LONG_TITLE = 40;

const MEMORY_TILES = [
  { type: 'photo', label: 'Photo', icon: 'camera-outline', color: 'lilacAccent' },
  { type: 'moment', label: 'Moment', icon: 'sunny-outline', color: 'yellowAccent' },
  { type: 'voice', label: 'Voice', icon: 'mic-outline', color: 'pinkAccent' },
  { type: 'letter', label: 'Letter', icon: 'mail-outline', color: 'tealAccent' },
] as const;

/** After a pregnancy, a birth or a new child is saved. Home lies behind it: see `useBigMoment`. */
export function BigMomentScreen({ route, navigation }: ScreenProps<'BigMoment'>) {
  const styles = useStyles(themedStyles);
  // The family's journals may not show the save yet, so they are read afresh.
  const query = useStoreQuery({
    key: ['bigMoment', route.key],
    topics: JOURNAL_KINDS,
    read: async ({ database }) =>
      journalWithId(await readJournals(database), route.params.journalId),
  });

  // Until the family has a new journal, the editor would write into a sibling's.
  const { journals, today } = useFamily();
  const isInFamily = journals.some(({ id }) => id === query.data?.id);

  // This may be left open for days, while the other parent lets the garden rest.
  const isResting = query.data && gardenOn(query.data.dates, today).resting;
  const isInView = useIsFocused();
  useEffect(() => {
    if (isInView && isResting) navigation.goBack();
  }, [isInView, isResting, navigation]);

  return (
    <View style={styles.screen}>
      <Loaded query={{ ...query, data: isInFamily ? query.data : undefined }}>
        {(journal) =>
          isInView &&
          !isResting && (
            <Moment
              journal={journal}
              onWrite={(type) => navigation.replace('MemoryEditor', { type })}
              onDone={() => navigation.goBack()}
            />
          )
        }
      </Loaded>
    </View>
  );
}

interface Props {
  journal: Journal;
  onWrite: (type: MemoryType) => void;
  onDone: () => void;
}

function Moment({ journal, onWrite, onDone }: Props) {
  const styles = useStyles(themedStyles);
  const { top, bottom } = useSafeAreaInsets();
  const { today, dateWords } = useFamily();
  const { haptics } = useServices();
  const { eyebrow, title, detail, prompt } = bigMomentWords(journal, today, dateWords);
  useOnMount(() => haptics.success());

  return (
    <>
      <ScrollView bounces={false} style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <AppText variant="eyebrow" align="center">
            {eyebrow}
          </AppText>
          <AppText variant={title.length > LONG_TITLE ? 'heading' : 'title'} align="center">
            {title}
          </AppText>
          <AppText color="secondaryInk" align="center">
            {detail}
          </AppText>
        </View>
        <GardenScene plant={plantOn(journal, today)} growsFromSeed />
        <View style={styles.grass}>
          <View style={styles.offer}>
            <AppText variant="heading">Keep a first memory</AppText>
            <AppText color="secondaryInk" style={styles.prompt}>
              {prompt}
            </AppText>
            <TileGroup>
              {MEMORY_TILES.map(({ type, ...tile }) => (
                <Tile key={type} {...tile} onPress={() => onWrite(type)} />
              ))}
            </TileGroup>
          </View>
        </View>
      </ScrollView>
      <View style={[styles.wayOut, { paddingBottom: bottom + space.xs }]}>
        <Button tone="quiet" label="Go to your garden" onPress={onDone} />
      </View>
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.sky },
    content: { flexGrow: 1 },
    heading: {
      flexGrow: 1,
      justifyContent: 'center',
      gap: space.xs,
      paddingHorizontal: space.gutter,
      paddingTop: space.lg,
    },
    // The overlap hides a seam where the scene's height falls between two pixels.
    grass: { marginTop: -1, paddingTop: space.sm, backgroundColor: colors.grass },
    offer: {
      gap: space.xs,
      padding: space.gutter,
      paddingBottom: space.xs,
      borderTopLeftRadius: radius.sheet,
      borderTopRightRadius: radius.sheet,
      backgroundColor: colors.surface,
    },
    prompt: { marginBottom: space.sm },
    wayOut: { paddingHorizontal: space.gutter, backgroundColor: colors.surface },
  });
