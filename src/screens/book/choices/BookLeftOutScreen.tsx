import { withListed } from '@plumlet/core/book/draftEdits';
import type { Day } from '@plumlet/core/calendar/days';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import type { Photo } from '@plumlet/core/records/memory';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppList } from '../../../components/AppList';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useFamily } from '../../../contexts/FamilyContext';
import { useJournal } from '../../../contexts/JournalContext';
import type { Contents } from '../../../services/book/choices';
import { leftOutByDay, type LeftOutDay } from '../../../services/book/leftOut';
import type { LaidOut } from '../../../services/book/OpenBook';
import { space } from '../../../styles/tokens';
import { BookWait } from '../BookWait';
import { PhotoChoice } from '../PhotoChoice';
import { UndoButton } from '../UndoButton';
import { useBook, useEditBookDraft } from '../useBook';
import { Summary } from './Summary';

const COLUMNS = 4;

/** A day's heading, or one row of its photos. `start` counts those in the rows above. */
type Line = { day: Day; photos?: Photo[]; start?: number };

function linesOf({ day, photos }: LeftOutDay): Line[] {
  const lines: Line[] = [{ day }];
  for (let start = 0; start < photos.length; start += COLUMNS) {
    lines.push({ day, start, photos: photos.slice(start, start + COLUMNS) });
  }
  return lines;
}

export function BookLeftOutScreen() {
  const state = useBook();
  const { contents, laidOut, error } = state;
  return (
    <Screen
      bar={<TopBar title="Photos left out" right={<UndoButton />} />}
      scrolls={false}
      footer={<Summary state={state} />}
    >
      {contents && laidOut && !error ? (
        <Days contents={contents} laidOut={laidOut} />
      ) : (
        <BookWait state={state} />
      )}
    </Screen>
  );
}

function Days({ contents, laidOut }: { contents: Contents; laidOut: LaidOut }) {
  const lines = useMemo(() => leftOutByDay(laidOut).flatMap(linesOf), [laidOut]);
  const keptIds = contents.input.draft.keptPhotoIds ?? [];
  if (lines.length === 0) {
    return <EmptyState icon="images-outline" message="There is room for every photo." />;
  }
  return (
    <AppList
      data={lines}
      keyExtractor={({ day, start }) => `${day} ${start}`}
      getItemType={({ photos }) => (photos ? 'photos' : 'heading')}
      // Putting one photo back can change which others are listed above it.
      maintainVisibleContentPosition={{ disabled: false }}
      ListHeaderComponent={
        <AppText color="secondaryInk" style={styles.introduction}>
          Tick a photo to put it back. To keep to its length, the book may then leave another out.
        </AppText>
      }
      renderItem={({ item }) =>
        item.photos ? <PhotoRow {...item} keptIds={keptIds} /> : <DayHeading day={item.day} />
      }
    />
  );
}

function DayHeading({ day }: { day: Day }) {
  const { dateWords } = useFamily();
  const { dates } = useJournal();
  return (
    <View style={styles.heading}>
      <AppText variant="strong" role="heading">
        {dateWords.fullDate(day)}
      </AppText>
      <AppText variant="caption">{ageLabel(dates, day)}</AppText>
    </View>
  );
}

function PhotoRow({ day, photos = [], start = 0, keptIds }: Line & { keptIds: string[] }) {
  const { dateWords } = useFamily();
  const editBookDraft = useEditBookDraft();
  const size = (useWindowDimensions().width - 2 * space.gutter + space.sm) / COLUMNS - space.sm;
  return (
    <View style={styles.row}>
      {photos.map((photo, column) => {
        const isKept = keptIds.includes(photo.id);
        return (
          <PhotoChoice
            // By column, so that the list can recycle a row's views.
            key={column}
            photo={photo}
            role="checkbox"
            label={`Photo ${start + column + 1} of ${dateWords.fullDate(day)}`}
            size={size}
            isUndimmed
            isChosen={isKept}
            onPress={() =>
              editBookDraft((latest) => withListed(latest, 'keptPhotoIds', photo.id, !isKept))
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: space.lg },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  row: { flexDirection: 'row', gap: space.sm, paddingBottom: space.sm },
});
