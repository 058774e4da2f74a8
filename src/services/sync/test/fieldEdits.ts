import { CLOCKS, DATE_ORDERS } from '@plumlet/core/calendar/dateStyle';
import { plusDays } from '@plumlet/core/calendar/days';
import {
  BOOK_FORMATS,
  BOOK_LENGTHS,
  BOOK_SPANS,
  BOOK_STYLES,
  BOOK_THEMES,
} from '@plumlet/core/records/bookDraft';
import { DIAPER_TYPES } from '@plumlet/core/records/logs';
import { MAX_PHOTOS, withStill } from '@plumlet/core/records/memory';
import * as personal from '@plumlet/core/records/personal';
import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

const START = '2026-03-23T02:10:00.000Z';
const CHOICES = [1, 2, 3].map((number) => `00000000-0000-4000-8000-00000000000${number}`);

/** Each kind as a new one starts, with its id if all phones use the same. */
export const BLANKS = {
  memory: { data: aMemory({ title: '', text: '', photos: [] }) },
  addedLines: { data: { memoryId: CHOICES[0], text: 'Me too', writtenAt: START } },
  child: { id: 'child', data: {} },
  pregnancy: { data: { dueDate: '2026-03-20' } },
  chapterDetails: { id: 'chapter:month-1', data: {} },
  birthStory: { id: 'birthStory', data: aBirthStory({ text: '', photos: [] }) },
  careEntry: { data: aCareEntry({ start: START }) },
  growthEntry: { data: { date: '2026-03-23' } },
  kickSession: { data: { start: START, kicks: 0 } },
  contraction: { data: { start: START } },
  cycleDay: { id: 'cycleDay:2025-05-01', data: aCycleDay() },
  weightEntry: { data: { date: '2026-01-05', kg: 68 } },
  settings: { id: 'settings', data: {} },
  bookDraft: { id: 'bookDraft', data: {} },
};

// An edit takes the field's name, the record's data and the phone, and returns the fields to save.

const setTo =
  (valueOf) =>
  (name, data, { world }) => ({ [name]: valueOf(world, data[name]) });
const words = setTo(({ dice, witness }) => (dice.oneIn(8) ? '' : witness.newWord()));
const oneOf = (values) => setTo(({ dice }) => dice.pick(values));
const between = (least, most) => setTo(({ dice }) => least + dice.below(most - least));
const flipped = setTo((_world, value) => !value);
const someDay = ({ dice }) => plusDays('2026-01-01', dice.below(300));
const day = setTo(someDay);

const toggled = (itemOf = (id) => id) =>
  setTo(({ dice }, items = []) => {
    const id = dice.pick(CHOICES);
    const others = items.filter((item) => (item.id ?? item) !== id);
    return others.length < items.length && dice.oneIn(2) ? others : [...others, itemOf(id, dice)];
  });

const millisecondsAfter = (instant, milliseconds) =>
  new Date(Date.parse(instant) + milliseconds).toISOString();

const childId = oneOf(['child', ...CHOICES]);
const dayOrNone = setTo((world, day) => (day ? null : someDay(world)));
const privacy = { private: flipped, cameAlong: null };

// Too brief for a phone to take two care entries for one timer, and join them.
const times = {
  start(_name, { end }, { world }) {
    const start = millisecondsAfter(START, world.dice.below(60));
    return end && end < start ? {} : { start };
  },
  end: (_name, { start, end }, { world: { dice } }) => ({
    end: end && dice.oneIn(4) ? null : millisecondsAfter(start, dice.below(200)),
  }),
};

const withFiles = (photos, { recording, focalPoints }) => ({
  photos,
  focalPoints: focalPoints?.filter(({ id }) => photos.some((photo) => photo.id === id)),
  mediaIds: [...photos, ...(recording ? [recording] : [])].map(({ id }) => id),
});

const photoEdits = {
  async mediaIds(_name, { photos = [], ...rest }, phone) {
    const { dice } = phone.world;
    const kept = photos.filter(() => !dice.oneIn(4));
    if (dice.oneIn(3)) return withFiles(kept.reverse(), rest);
    if (kept.some(({ clip }) => clip) && dice.oneIn(2)) {
      const chosen = dice.pick(kept.filter(({ clip }) => clip));
      phone.world.witness.replacedStills.add(chosen.id);
      kept[kept.indexOf(chosen)] = withStill(chosen, await phone.addPhoto());
      return withFiles(kept, rest);
    }
    // Now and then enough that two phones' photos don't fit together.
    const count = Math.min(dice.oneIn(10) ? 6 : 1, MAX_PHOTOS - kept.length);
    for (let added = 0; added < count; added++) {
      kept.push(await (dice.oneIn(3) ? phone.addClip() : phone.addPhoto()));
    }
    return withFiles(kept, rest);
  },
  photos(_name, { photos = [] }, { world: { dice, witness } }) {
    const chosen = dice.pick(photos);
    const captioned = { ...chosen, caption: witness.newWord() };
    return { photos: photos.map((photo) => (photo === chosen ? captioned : photo)) };
  },
  focalPoints(_name, { photos = [], focalPoints = [] }, { world: { dice } }) {
    if (photos.length === 0) return {};
    const moved = { id: dice.pick(photos).id, x: dice.below(100) / 100, y: 0.2 };
    const isOfAnother = ({ id }) => id !== moved.id && photos.some((photo) => photo.id === id);
    return { focalPoints: [...focalPoints.filter(isOfAnother), moved] };
  },
};

const careOf = (kind, fields) => ({ kind, feedType: null, ml: null, diaper: null, ...fields });

/** A way to change each field of each kind. Null marks one that no parent can change by itself. */
export const FIELD_EDITS = {
  memory: {
    ...photoEdits,
    type: oneOf(['photo', 'letter', 'moment']),
    title: words,
    text: words,
    greeting: words,
    signOff: words,
    childIds: toggled(),
    otherChapterIds: toggled((id) => `birth:${id}`),
    chapterId: oneOf([null, 'birth', 'month-1', 'month-2']),
    ...privacy,
    special: flipped,
    first: flipped,
    occurredAt: setTo((world) => `${someDay(world)}T12:00:00+01:00`),
    deletedAt: setTo((_world, deletedAt) => (deletedAt ? null : START)),
    async recording(_name, { photos = [], focalPoints }, phone) {
      const recording = await phone.addRecording();
      return { recording, ...withFiles(photos, { recording, focalPoints }) };
    },
    keptFromId: null,
  },
  addedLines: {
    memoryId: null,
    text: setTo(({ witness }) => witness.newWord()),
    writtenAt: null,
    childId: null,
    ...privacy,
  },
  child: {
    name: words,
    birthDate: day,
    restingSince: dayOrNone,
    movedTo: oneOf([null, ...CHOICES]),
    journalId: null,
    position: null,
  },
  pregnancy: {
    journalId: null,
    dueDate: day,
    endedOn: dayOrNone,
    tryingAgain: flipped,
    name: words,
  },
  chapterDetails: { title: words, opening: words, coverPhotoId: oneOf([null, ...CHOICES]) },
  birthStory: {
    ...photoEdits,
    bornAt: setTo(({ dice }, bornAt) => `${bornAt.slice(0, 14)}${10 + dice.below(50)}:00+01:00`),
    childId: null,
    isTimeUnknown: null,
    placeType: oneOf(['', 'home', 'hospital', 'birth centre']),
    weightG: between(2000, 5000),
    lengthCm: between(40, 60),
    text: words,
  },
  careEntry: {
    childId,
    ...times,
    kind: (_name, _data, { world }) => careOf(world.dice.pick(['sleep', 'nap'])),
    feedType: (_name, _data, { world }) =>
      careOf('feed', { feedType: world.dice.pick(['breastL', 'bottle']) }),
    diaper: (_name, _data, { world }) =>
      careOf('diaper', { diaper: world.dice.pick(DIAPER_TYPES) }),
    ml: (_name, _data, { world }) =>
      careOf('feed', { feedType: 'bottle', ml: 1 + world.dice.below(400) }),
    note: words,
    ...privacy,
  },
  growthEntry: {
    childId,
    date: day,
    weightG: between(2000, 9000),
    lengthCm: between(40, 90),
    headCm: between(30, 50),
    ...privacy,
  },
  kickSession: { childId, pregnancyId: null, ...times, kicks: between(0, 999), ...privacy },
  contraction: { childId, pregnancyId: null, ...times, ...privacy },
  cycleDay: {
    date: null,
    source: null,
    flow: oneOf(personal.FLOWS),
    bbtC: between(34, 40),
    mucus: oneOf([null, ...personal.MUCUS_TYPES]),
    ovulationTest: oneOf([null, ...personal.OVULATION_TEST_RESULTS]),
    symptoms: toggled(),
    note: words,
  },
  weightEntry: { pregnancyId: null, date: day, kg: between(50, 90) },
  settings: {
    units: oneOf(personal.UNIT_SYSTEMS),
    notifications: flipped,
    looksBack: flipped,
    hasReadNotice: flipped,
    showsCycleAndWeight: flipped,
  },
  bookDraft: {
    title: words,
    dedication: words,
    style: oneOf(BOOK_STYLES),
    theme: oneOf(BOOK_THEMES),
    format: oneOf(BOOK_FORMATS),
    span: oneOf(BOOK_SPANS),
    length: oneOf([null, ...BOOK_LENGTHS]),
    coverPhotoId: oneOf([null, ...CHOICES]),
    gardenOnCover: flipped,
    chapters: toggled((id, dice) => ({ id, included: dice.oneIn(2) })),
    leftOutIds: toggled(),
    keptPhotoIds: toggled(),
    addedPrivateIds: toggled(),
    fullPagePhotoIds: toggled(),
    arrangements: toggled((id, dice) => ({ id, variant: dice.below(9) })),
    crops: toggled((id, dice) => ({ id, x: dice.below(100) / 100, y: 0.5 })),
    voicesInPrint: flipped,
    dateOrder: oneOf(DATE_ORDERS),
    clock: oneOf(CLOCKS),
  },
};
