import { dayOf } from '@plumlet/core/calendar/days';
import type { DateWords } from '@plumlet/core/calendar/wording';
import {
  confirmDates,
  datedTogether,
  giveDate,
  givenDayOf,
} from '@plumlet/core/photos/catchUpChoices';
import type { PickedPhoto } from '@plumlet/core/photos/pickedPhoto';
import { dateToConfirm } from '@plumlet/core/photos/trustedDate';
import { countOfPhotos } from '@plumlet/core/photos/wording';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DayField } from '../../components/DateFields';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import { PhotoPreview } from './PhotoPreview';
import type { Review } from './useReview';

const PREVIEW_COUNT = 5;

interface Props {
  review: Review;
  /** Whether each photo's own question follows. */
  isListed: boolean;
  /** Left out for a list that is short enough to stay open. */
  onToggleList?: () => void;
}

/** Asks about the photos whose date is missing or in doubt. It stays, so that an answer can change. */
export function DateQuestions({ review, isListed, onToggleList }: Props) {
  const { askedAbout, undated } = review.plan;
  const together = undated.length > 0 ? undated : datedTogether(review.choices, askedAbout);
  const isInDoubt = undated.some(({ dates }) => dates.length > 0);
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="eyebrow">
          {undated.length > 0
            ? `${countOfPhotos(undated)} ${isInDoubt ? 'to check' : 'with no date'}`
            : `${countOfPhotos(askedAbout)} dated by you`}
        </AppText>
        <AppText variant="heading">When was this?</AppText>
        {isInDoubt && <AppText variant="caption">A camera’s clock may have been reset.</AppText>}
      </View>
      {together.length > 1 && <SharedQuestion photos={together} review={review} />}
      {onToggleList && (
        <Button
          tone="quiet"
          icon={isListed ? 'chevron-up' : 'chevron-down'}
          label={isListed ? 'Hide each photo’s date' : 'Give each its own date'}
          onPress={onToggleList}
          style={styles.link}
        />
      )}
    </>
  );
}

function SharedQuestion({ photos, review }: { photos: PickedPhoto[]; review: Review }) {
  const { dateWords } = useFamily();
  const [first] = photos;
  const value = first ? givenDayOf(review.choices, first) : null;
  const cameraSays = value ? undefined : cameraDatesText(photos, dateWords);
  return (
    <Card tint={value ? undefined : 'yellow'}>
      <View style={styles.strip}>
        {photos.slice(0, PREVIEW_COUNT).map((photo) => (
          <PhotoPreview key={photo.fingerprint} photo={photo} style={styles.small} />
        ))}
      </View>
      <DayField
        label={`One date for these ${photos.length}`}
        hint={cameraSays}
        value={value}
        onChange={(day) => review.choose((choices) => giveDate(choices, photos, day))}
      />
      {cameraSays && (
        <Button
          tone="quiet"
          label="The camera’s dates are right"
          onPress={() => review.choose((choices) => confirmDates(choices, photos))}
          style={styles.lastLink}
        />
      )}
    </Card>
  );
}

/** The dates that one tap would confirm, if there are any. */
function cameraDatesText(photos: PickedPhoto[], dateWords: DateWords) {
  const days = photos
    .flatMap(({ dates }) => dateToConfirm(dates) ?? [])
    .map(({ takenAt }) => dayOf(takenAt))
    .sort();
  const [earliest, latest] = [days[0], days.at(-1)].map((day) => day && dateWords.briefDate(day));
  return (
    earliest && `The camera says ${earliest === latest ? earliest : `${earliest} to ${latest}`}`
  );
}

export function PhotoQuestion({ photo, review }: { photo: PickedPhoto; review: Review }) {
  const { dateWords } = useFamily();
  const value = givenDayOf(review.choices, photo);
  const doubted = dateToConfirm(photo.dates);
  return (
    <View style={styles.question}>
      <PhotoPreview photo={photo} style={styles.beside} />
      <View style={styles.field}>
        <DayField
          label={photo.name}
          value={value}
          onChange={(day) => review.choose((choices) => giveDate(choices, [photo], day))}
        />
        {!value && doubted && (
          <Button
            tone="quiet"
            label={`It was ${dateWords.briefDate(dayOf(doubted.takenAt))}`}
            onPress={() => review.choose((choices) => confirmDates(choices, [photo]))}
            style={styles.lastLink}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md },
  link: { marginVertical: -space.sm },
  lastLink: { marginBottom: -space.sm },
  strip: { flexDirection: 'row', gap: space.xs },
  small: { flex: 1, maxWidth: `${100 / PREVIEW_COUNT}%` },
  question: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md, marginTop: space.md },
  beside: { width: 74 },
  field: { flex: 1 },
});
