import { withCropFocus, withoutCrop } from '@plumlet/core/book/draftEdits';
import { wholePhotoBox } from '@plumlet/core/book/draw/svg';
import { bookDraftId } from '@plumlet/core/records/ids';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { PhotoView } from '../../../components/PhotoView';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { Screen } from '../../../components/Screen';
import { FormBar } from '../../../components/TopBar';
import { useOpenBook } from '../../../contexts/BookContext';
import { useJournal } from '../../../contexts/JournalContext';
import { useAction } from '../../../hooks/useAction';
import { useRecord } from '../../../hooks/useRecord';
import type { ScreenProps } from '../../../navigation/routes';
import type { BookDraftEdit } from '../../../services/book/journal';
import type { Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { space } from '../../../styles/tokens';
import { Scrubber } from '../Scrubber';

const STEPS = 100;

/** A crop fills its frame, so it has room to move in one direction only. */
export function BookCropScreen({ navigation, route }: ScreenProps<'BookCrop'>) {
  const styles = useStyles(themedStyles);
  const openBook = useOpenBook();
  const journal = useJournal();
  const screen = useWindowDimensions();
  const { photo } = route.params;
  const { photoId, crop } = photo;
  const isSideways = crop.width < crop.height;
  const axis = isSideways ? 'x' : 'y';
  const [position, setPosition] = useState(photo.focus[axis]);

  const whole = wholePhotoBox(photo);
  const scale = Math.min(
    (screen.width - 2 * space.gutter) / whole.width,
    (screen.height * 0.55) / whole.height,
  );
  const size = { width: whole.width * scale, height: whole.height * scale };
  const kept = { width: size.width * crop.width, height: size.height * crop.height };
  const room = isSideways ? size.width - kept.width : size.height - kept.height;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => {
      const change = (isSideways ? changeX : changeY) / room;
      setPosition((last) => Math.max(0, Math.min(1, last + change)));
    });

  const step = Math.round(position * STEPS);
  const focus = { ...photo.focus, [axis]: step / STEPS };
  const chosenCrops = useRecord('bookDraft', bookDraftId(journal.id)).data?.data.crops;
  const save = useAction(async (edit: BookDraftEdit) => {
    await openBook.edit(edit);
    navigation.goBack();
  });

  return (
    <Screen
      bar={
        <FormBar
          title="Crop"
          onCancel={() => navigation.goBack()}
          onSave={() => save.run((draft) => withCropFocus(draft, photoId, focus))}
          isSaving={save.isBusy}
        />
      }
    >
      <ProblemNotice problem={save.problem} />
      <View style={styles.middle}>
        <GestureDetector gesture={drag}>
          <View style={[size, isSideways && styles.sideways]}>
            <PhotoView
              id={photoId}
              label="The photo to crop"
              full
              unmarked
              style={StyleSheet.absoluteFill}
            />
            <View style={[styles.cutOff, { flex: position }]} />
            <View style={[styles.kept, kept]} />
            <View style={[styles.cutOff, { flex: 1 - position }]} />
          </View>
        </GestureDetector>
      </View>
      <AppText align="center" color="secondaryInk">
        Drag the frame to choose what your book shows.
      </AppText>
      <View style={styles.slider}>
        <Icon name={isSideways ? 'arrow-back' : 'arrow-up'} color="secondaryInk" />
        <Scrubber
          label={isSideways ? 'Crop, from left to right' : 'Crop, from top to bottom'}
          last={STEPS}
          value={step}
          onValueChange={(next) => setPosition(next / STEPS)}
        />
        <Icon name={isSideways ? 'arrow-forward' : 'arrow-down'} color="secondaryInk" />
      </View>
      {chosenCrops?.some(({ id }) => id === photoId) && (
        <Button
          tone="quiet"
          label="Crop it as the journal does"
          onPress={() => save.run((draft) => withoutCrop(draft, photoId))}
        />
      )}
    </Screen>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    sideways: { flexDirection: 'row' },
    cutOff: { backgroundColor: colors.cropMask, opacity: 0.6 },
    kept: { borderWidth: 3, borderColor: colors.action },
    slider: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  });
