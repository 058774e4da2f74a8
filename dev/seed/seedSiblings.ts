import { instantAt, plusDays, plusMonths, today } from '@plumlet/core/calendar/days';
import { birthStoryId, FIRST_CHILD_ID } from '@plumlet/core/records/ids';

import { addChildren } from '../../src/services/family/children';
import { startGarden } from '../../src/services/journal/startGarden';
import type { DemoMemory } from './demoMemory';
import { seedPregnancyLogs } from './seedEarlyLogs';
import { writeAll, type Writers } from './seedJournal';

/** Their days count from today. */
const memoriesOf = (otto: string, bean: string): DemoMemory[] => [
  {
    day: -598,
    childIds: [otto],
    title: 'All cheeks',
    pictures: [['newborn', 'square']],
    text: 'You slept through every visitor, and woke as the door closed.',
  },
  {
    day: -243,
    childIds: [otto],
    title: 'One candle',
    first: true,
    special: true,
    pictures: [['cake']],
    text: 'You studied the flame, and then you sat on the wrapping paper.',
  },
  {
    day: -90,
    childIds: [otto],
    type: 'moment',
    title: '“Digger”',
    first: true,
    text: 'Your first clear word. It also means bus, lorry and the vacuum cleaner.',
  },
  {
    day: -52,
    childIds: [bean],
    type: 'moment',
    time: '06:15',
    title: 'Two lines, again',
    special: true,
    text: 'I found out with someone posting crayons under the bathroom door.',
  },
  {
    day: -19,
    childIds: [otto, bean],
    type: 'letter',
    time: '21:40',
    title: 'To both of you',
    greeting: 'Dear Otto and Bean,',
    signOff: 'All my love, twice',
    text: 'You haven’t met yet. One of you is the size of a fig, and the other would like to know where the fig is. You will know each other for longer than anyone else will know you. Be kind about the diggers.',
  },
  {
    day: -4,
    childIds: [bean],
    title: 'Hello, Bean',
    pictures: [['scan', 'square']],
    text: 'Legs crossed at the ankle, entirely at ease.',
  },
  {
    day: -2,
    childIds: [otto, bean],
    title: 'Telling Otto',
    special: true,
    pictures: [['familyOutside']],
    text: 'He lifted my jumper, looked underneath, and offered Bean a raisin.',
  },
];

/** A toddler, and a sibling on the way. */
export async function seedSiblings(writers: Writers) {
  const { owner } = writers;
  const birthDate = plusMonths(today(), -20);
  const dueDate = plusDays(today(), 192);
  await startGarden(owner, { stage: 'baby', date: birthDate, babyName: 'Otto' });
  const bean = await addChildren(owner, { stage: 'pregnant', date: dueDate, names: ['Bean'] });

  await owner.records.save({
    kind: 'birthStory',
    id: birthStoryId(FIRST_CHILD_ID),
    data: {
      bornAt: instantAt(birthDate, '13:48'),
      placeType: 'home',
      weightG: 3820,
      lengthCm: 52,
      text: 'You came at lunchtime, in the front room, with the radio still on.',
      mediaIds: [],
    },
  });
  await writeAll(writers, today(), memoriesOf(FIRST_CHILD_ID, bean));
  await seedPregnancyLogs(owner, dueDate, today());
}
