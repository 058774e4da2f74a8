import type { DemoMemory } from './demoMemory';

export const BIRTH_STORY = `It began during the washing-up, so gently that we finished the pans. By midnight we were timing things on the back of an envelope, and at two we drove through town with every light green.

You were born at twelve minutes past four, just before the first birds. You didn’t cry straight away. You frowned at each of us in turn, as if checking names off a list, and then you let the whole corridor know.

Someone brought toast. It is still the best meal we have ever had.`;

export const EARLY_MONTHS: DemoMemory[] = [
  {
    day: 0,
    time: '09:30',
    title: 'Hello, Juno',
    special: true,
    byPartner: true,
    pictures: [['newborn', 'square']],
    text: 'Five hours old and already the one in charge.',
  },
  {
    day: 2,
    title: 'Home',
    pictures: [['three']],
    text: 'We set the car seat down in the hall and both said, “Now what?”',
  },
  {
    day: 9,
    time: '18:05',
    title: 'First bath',
    special: true,
    pictures: [['bathOutrage', 'tall'], ['bathBliss'], ['awake']],
    text: 'Outraged for a minute, then perfectly still.',
  },
  {
    day: 21,
    time: '04:02',
    type: 'letter',
    title: 'A letter at 4 a.m.',
    greeting: 'Dear Juno,',
    signOff: 'With all my love',
    text: `You have finally gone off, face down on my collarbone, and I am typing this behind your back. The baker across the road has just put his lights on. It is him, you and me.

People keep telling us that it goes quickly. It doesn’t, at this hour. But I looked at the hat you came home in today and it would not fit an orange, so perhaps they are right.

I want to keep the small things: the creak you make before you wake, the way you hold one finger up while you feed, as though you had a question. Ask it whenever you are ready.`,
  },
  {
    day: 23,
    title: 'Round the block',
    first: true,
    byPartner: true,
    pictures: [['firstWalk', 'square']],
    text: 'We packed for a week and were out for a quarter of an hour.',
  },
  {
    day: 27,
    time: '19:40',
    type: 'voice',
    byPartner: true,
    title: 'The music box',
    text: 'The only thing that works. We hear it in our sleep.',
  },
  {
    day: 33,
    type: 'moment',
    private: true,
    time: '03:10',
    title: 'A hard night',
    text: 'I cried before you did. Then you took hold of my thumb.',
  },
  {
    day: 43,
    title: 'That was a smile',
    first: true,
    special: true,
    pictures: [['smile', 'square']],
    text: 'At the lampshade, but we are counting it.',
  },
  {
    day: 52,
    title: 'Two naps',
    pictures: [['withRobin'], ['withSam']],
    text: 'Robin was only going to rest both eyes for a second.',
  },
  {
    day: 66,
    type: 'moment',
    byPartner: true,
    title: 'You found your hand',
    text: 'You studied it for twenty minutes. Wait until you hear about the other one.',
  },
  {
    day: 74,
    title: 'The night shift',
    byPartner: true,
    time: '02:30',
    pictures: [['nightWatch', 'tall']],
    text: 'Tonight’s lecture was on the offside rule. You had no questions.',
  },
  {
    day: 85,
    title: 'Under the trees',
    pictures: [['parkWalk']],
    text: 'You talk to the leaves the whole way round the park.',
  },
  {
    day: 104,
    title: 'A real laugh',
    first: true,
    special: true,
    pictures: [['onTheHip', 'tall']],
    text: 'Robin sneezed. We have been pretending to sneeze ever since.',
  },
  {
    day: 117,
    type: 'moment',
    title: 'Over you go',
    first: true,
    text: 'Front to back, by accident, and furious about it.',
  },
  {
    day: 131,
    title: 'Your own cot',
    time: '20:15',
    pictures: [['asleepInCot']],
    text: 'You slept. We stood in the doorway like burglars.',
  },
  {
    day: 146,
    type: 'moment',
    byPartner: true,
    title: 'Raspberries',
    text: 'A new noise, saved for the quietest moment of the library.',
  },
  {
    day: 163,
    title: 'Meeting Marmalade properly',
    pictures: [['withCat']],
    text: 'He allowed one ear to be held, and then had an appointment elsewhere.',
  },
  {
    day: 180,
    title: 'Carrot',
    first: true,
    byPartner: true,
    time: '12:10',
    pictures: [
      ['carrot', 'tall', 'The first spoonful'],
      ['moreCarrot', 'tall', 'The second'],
    ],
    text: 'Some of it went in.',
  },
];

export const LATER_MONTHS: DemoMemory[] = [
  {
    day: 198,
    title: 'Sitting up',
    pictures: [['sitting', 'square']],
    text: 'Like a small, pleased mayor.',
  },
  {
    day: 221,
    title: 'The sea',
    first: true,
    special: true,
    pictures: [['paddling', 'tall'], ['seaside'], ['sand', 'square'], ['picnic', 'square']],
    text: 'You looked at it for a long time, then tried to eat the beach.',
    addedLines: 'I carried you in up to my knees. You held on to my ear the whole way.',
  },
  {
    day: 222,
    byPartner: true,
    title: 'All that water',
    pictures: [['shore', 'panorama']],
    text: 'Low tide, and nobody about but us.',
  },
  { day: 250, type: 'moment', title: 'A tooth', first: true, text: 'Discovered by my finger.' },
  {
    day: 262,
    title: 'Higher',
    byPartner: true,
    pictures: [['swing', 'tall'], ['familyOutside']],
    text: 'We may never be allowed to leave the playground.',
  },
  {
    day: 281,
    title: 'And you’re off',
    special: true,
    clip: 'crawling',
    text: 'Straight past every toy you own, to the cat’s bowl.',
  },
  {
    day: 296,
    type: 'voice',
    time: '19:20',
    title: 'Still the music box',
    text: 'You bring it to us now, and wait.',
  },
  {
    day: 312,
    title: 'Leaf inspector',
    pictures: [['leaves']],
    text: 'Each one picked up, turned over and handed to me for safekeeping.',
  },
  {
    day: 327,
    type: 'moment',
    byPartner: true,
    title: '“Da”',
    first: true,
    text: 'It means the cat, the door, the moon and, now and then, me.',
  },
  {
    day: 349,
    title: 'Demolition',
    pictures: [['tower'], ['withCat', 'square']],
    text: 'We build, you inspect, it comes down.',
  },
  {
    day: 364,
    time: '22:30',
    type: 'letter',
    byPartner: true,
    title: 'The night before one',
    greeting: 'Dear Juno,',
    signOff: 'Your Robin',
    text: `There is a cake in the fridge that leans a little, and a banner that we hung twice. You know nothing about any of it, and you will like the paper best.

A year ago tonight I was timing things on an envelope and trying to look calm. I thought I was about to meet a baby. I hadn’t understood that it would be you in particular: someone who hums while eating, distrusts hats, and waves at buses until they are out of sight.

Thank you for a very good year. We would like to renew.`,
  },
  {
    day: 366,
    time: '15:00',
    title: 'One!',
    first: true,
    special: true,
    pictures: [['cake'], ['party'], ['laugh', 'square']],
    text: 'You put your whole hand in the cake and then offered it round.',
  },
  {
    day: 370,
    type: 'moment',
    byPartner: true,
    time: '08:20',
    title: 'Three steps',
    first: true,
    text: 'From the sofa to me, with a sock in each hand for balance.',
  },
  {
    day: 371,
    title: 'The plum stone has a leaf',
    pictures: [['picnic']],
    text: 'We had given up on it. We took it to the park to celebrate.',
  },
];
