import { dayOf, type Day } from '@plumlet/core/calendar/days';
import { nounOf } from '@plumlet/core/photos/wording';
import { photosOf, type Photo } from '@plumlet/core/records/memory';
import { useFocusEffect } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { AppText } from '../../components/AppText';
import { ClipPicture } from '../../components/clips/ClipPicture';
import { useClipPlayer } from '../../components/clips/useClipPlayer';
import { IconButton } from '../../components/IconButton';
import { PhotoView } from '../../components/PhotoView';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Spinner } from '../../components/Spinner';
import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAbortableAction } from '../../hooks/useAbortableAction';
import { useMediaUri } from '../../hooks/useMediaUri';
import type { ScreenProps } from '../../navigation/routes';
import { memoryOf } from '../../services/journal/stories';
import { shareOriginal } from '../../services/share/shareOriginal';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';
import { ClipControls, ClipStartButton } from './ClipControls';
import { MemoryLink } from './MemoryLink';
import { NotFound } from './NotFound';
import { useStory } from './useStory';

/** A memory's photos and clips, filling the screen: swipe between them, pinch, or swipe down to close. */
export function PhotosScreen({ route, navigation }: ScreenProps<'Photos'>) {
  const styles = useStyles(themedStyles);
  const { data: story, isPending } = useStory(route.params.id);
  if (isPending) return <View style={styles.viewer} />;

  const photos = story ? photosOf(memoryOf(story)) : [];
  if (!story || photos.length === 0) return <NotFound what="Photo" />;

  const ids = photos.map(({ id }) => id);
  return (
    <Viewer
      // The gallery counts by position, so it starts afresh if a sync changes the photos.
      key={ids.join()}
      photos={photos}
      day={dayOf(memoryOf(story).occurredAt)}
      firstIndex={Math.max(0, ids.indexOf(route.params.photoId))}
      footer={route.params.offersMemory && <MemoryLink story={story} />}
      onClose={() => navigation.goBack()}
    />
  );
}

interface ViewerProps {
  photos: Photo[];
  day: Day;
  firstIndex: number;
  footer: ReactNode;
  onClose: () => void;
}

function Viewer({ photos, day, firstIndex, footer, onClose }: ViewerProps) {
  const styles = useStyles(themedStyles);
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(firstIndex);
  const [showsControls, setShowsControls] = useState(true);
  const photo = photos[index];
  const player = useClipPlayer(photo?.clip?.id);
  useFocusEffect(useCallback(() => () => player?.close(), [player]));

  const account = useAccount();
  const { sharing } = useServices();
  const share = useAbortableAction(async (signal) => {
    player?.pause();
    if (photo) await shareOriginal(account, sharing, { photo, day, signal });
  });

  const stepButton = (step: -1 | 1) =>
    photos.length > 1 && (
      <IconButton
        icon={step < 0 ? 'chevron-back' : 'chevron-forward'}
        label={step < 0 ? 'Previous photo' : 'Next photo'}
        repeats
        color="onViewer"
        disabled={!photos[index + step]}
        onPress={() => gallery.current?.setIndex(index + step)}
      />
    );

  return (
    <View style={styles.viewer} onAccessibilityEscape={onClose}>
      <StatusBar style="light" />
      <Gallery
        ref={gallery}
        data={photos}
        keyExtractor={({ id }) => id}
        renderItem={(photo, position) => (
          <View style={fitContainer(photo.width / photo.height, window)}>
            <PhotoView
              photo={photo}
              full
              zoomable={position === index}
              unmarked
              fit="contain"
              style={styles.photo}
            />
            {player && player.clipId === photo.clip?.id && <ClipPicture player={player} />}
          </View>
        )}
        initialIndex={firstIndex}
        windowSize={3}
        gap={space.lg}
        tapOnEdgeToItem={false}
        onIndexChange={setIndex}
        onTap={() => setShowsControls((shows) => !shows)}
        onSwipe={(direction) => direction === 'down' && onClose()}
      />
      {player && <ClipStartButton player={player} />}
      {showsControls && photo && (
        <>
          <View style={[styles.band, styles.line, { top: 0, paddingTop: insets.top + space.xs }]}>
            <IconButton icon="close" label="Close" color="onViewer" onPress={onClose} />
            <AppText variant="label" color="onViewer" aria-live="polite">
              {photos.length > 1 && `${index + 1} of ${photos.length}`}
            </AppText>
            {share.isBusy ? (
              <View style={styles.waiting}>
                <Spinner color="onViewer" />
              </View>
            ) : (
              <IconButton
                icon="share-outline"
                label={`Share this ${nounOf(photo).toLowerCase()}`}
                color="onViewer"
                onPress={share.run}
              />
            )}
          </View>
          <View style={[styles.band, { bottom: 0, paddingBottom: insets.bottom + space.sm }]}>
            <ProblemNotice problem={share.problem} />
            {player && photo.clip && (
              <ClipControls player={player} durationMs={photo.clip.durationMs} />
            )}
            <View style={styles.line}>
              {stepButton(-1)}
              <Caption photo={photo} />
              {stepButton(1)}
            </View>
            {footer}
          </View>
        </>
      )}
    </View>
  );
}

function Caption({ photo }: { photo: Photo }) {
  const styles = useStyles(themedStyles);
  const full = useMediaUri(photo.id, 'photo');
  return (
    <ScrollView style={styles.words}>
      {photo.caption ? (
        <AppText variant="lead" color="onViewer" align="center" style={styles.caption}>
          {photo.caption}
        </AppText>
      ) : null}
      {full.failureCount > 0 && !photo.clip && (
        <AppText variant="caption" color="secondaryOnViewer" align="center">
          The full-size photo hasn’t reached this phone yet.
        </AppText>
      )}
    </ScrollView>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    viewer: { flex: 1, backgroundColor: colors.viewer },
    photo: { flex: 1, backgroundColor: colors.viewer },
    waiting: { width: TOUCH_SIZE, height: TOUCH_SIZE, justifyContent: 'center' },
    band: {
      position: 'absolute',
      left: 0,
      right: 0,
      gap: space.sm,
      padding: space.sm,
      backgroundColor: colors.viewerBar,
    },
    line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
    words: { flex: 1, maxHeight: 144, marginHorizontal: space.sm },
    caption: { fontFamily: fonts.serifItalic },
  });
