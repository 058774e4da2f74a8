import { instantAt, plusDays, today } from '@plumlet/core/calendar/days';
import { birthStoryId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { startGarden } from '../../src/services/journal/startGarden';
import type { DemoMemory } from './demoMemory';
import { seedCare, seedGrowth, type Habit } from './seedBabyLogs';
import { writeAll, type Writers } from './seedJournal';

interface Twin {
  birth: { time: string; weightG: number; lengthCm: number; text: string };
  growth: (number | null)[][];
  habits: Habit[];
}

const ADA: Twin = {
  birth: {
    time: '08:31',
    weightG: 2540,
    lengthCm: 46,
    text: 'You came first, and told everyone about it.',
  },
  growth: [
    [3420, 50, 35],
    [4380, 54, null],
    [5150, 57.5, 38.6],
    [5790, 60, 39.8],
  ],
  habits: [
    { time: '02:40', action: 'left', minutes: 16 },
    { time: '06:50', action: 'wet' },
    { time: '07:05', action: 'right', minutes: 14 },
    { time: '09:10', action: 'nap', minutes: 70 },
    { time: '12:30', action: 'bottle', ml: 140 },
    { time: '15:45', action: 'dirty' },
    { time: '18:50', action: 'left', minutes: 18 },
    { time: '19:30', action: 'sleep', minutes: 410 },
  ],
};

const BEN: Twin = {
  birth: {
    time: '08:43',
    weightG: 2310,
    lengthCm: 45,
    text: 'Twelve minutes later, quietly. They laid you beside Ada, and she stopped crying.',
  },
  growth: [
    [3260, 49.5, 35.2],
    [4310, 54, null],
    [5240, 58, 39.1],
    [6020, 61, 40.5],
  ],
  habits: [
    { time: '02:40', action: 'right', minutes: 19 },
    { time: '03:15', action: 'both' },
    { time: '07:05', action: 'left', minutes: 17 },
    { time: '09:35', action: 'nap', minutes: 40 },
    { time: '12:45', action: 'bottle', ml: 160 },
    { time: '15:50', action: 'wet' },
    { time: '18:50', action: 'right', minutes: 15 },
    { time: '19:50', action: 'sleep', minutes: 395 },
  ],
};

const memoriesOf = (ada: string, ben: string): DemoMemory[] => [
  {
    day: -176,
    childIds: [ada, ben],
    type: 'moment',
    title: '“And here is the other one”',
    special: true,
    text: 'I asked the sonographer to count again.',
  },
  {
    day: 1,
    childIds: [ada, ben],
    title: 'Side by side',
    special: true,
    pictures: [['twinsAsleep']],
    text: 'However far apart we put you, you end up with your heads together.',
  },
  {
    day: 58,
    childIds: [ada, ben],
    title: 'Ada smiled',
    first: true,
    pictures: [['smile', 'square']],
    text: 'At the lampshade. We are counting it.',
  },
  {
    day: 97,
    childIds: [ada, ben],
    type: 'moment',
    title: 'Ben found a foot',
    text: 'It was Ada’s.',
  },
  {
    day: 126,
    childIds: [ada, ben],
    title: 'You noticed each other',
    first: true,
    special: true,
    pictures: [['twinsAwake']],
    text: 'Ada thought it was very funny. Ben needs more time.',
  },
];

/** Twins of four months, each with their own birth facts, care and growth. */
export async function seedTwins(writers: Writers) {
  const { owner } = writers;
  const birthDate = plusDays(today(), -130);
  const [ada, ben] = [FIRST_CHILD_ID, owner.newId()];
  await startGarden(owner, { stage: 'baby', date: birthDate, babyName: 'Ada' });
  await owner.records.save({
    kind: 'child',
    id: ben,
    data: { name: 'Ben', birthDate, journalId: ada, position: 1 },
  });

  for (const [childId, { birth, growth, habits }] of Object.entries({ [ada]: ADA, [ben]: BEN })) {
    const { time, ...facts } = birth;
    const bornAt = instantAt(birthDate, time);
    await owner.records.save({
      kind: 'birthStory',
      id: birthStoryId(childId),
      data: { ...facts, childId, bornAt, placeType: 'hospital', mediaIds: [] },
    });
    await seedGrowth(owner, childId, birthDate, growth);
    await seedCare(writers, childId, habits);
  }
  await writeAll(writers, birthDate, memoriesOf(ada, ben));
}
