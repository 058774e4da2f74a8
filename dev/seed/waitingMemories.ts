import type { DemoMemory } from './demoMemory';

export const WAITING_MEMORIES: DemoMemory[] = [
  {
    day: -310,
    type: 'moment',
    title: 'A plum stone',
    text: 'We pushed it into a pot on the kitchen sill, for luck. Neither of us said what for.',
  },
  {
    day: -247,
    type: 'moment',
    title: 'Two lines',
    special: true,
    time: '06:40',
    text: 'We sat on the edge of the bath and looked at it until the tea went cold.',
  },
  {
    day: -224,
    type: 'moment',
    private: true,
    title: 'Just for me',
    text: 'Happy and frightened by turns. Living on crackers.',
  },
  {
    day: -196,
    title: 'There you are',
    first: true,
    special: true,
    pictures: [['scan', 'square', 'Waving, we decided']],
    text: 'You turned a somersault the moment anyone tried to measure you.',
  },
  {
    day: -168,
    byPartner: true,
    title: 'Telling everyone',
    pictures: [['couple']],
    text: 'Nana had guessed weeks ago and had already knitted half a cardigan.',
  },
  {
    day: -143,
    type: 'moment',
    title: 'A flutter',
    first: true,
    special: true,
    text: 'On the number 14 bus, like a goldfish turning round. I rode past my stop.',
  },
  {
    day: -121,
    title: 'The smallest washing',
    pictures: [['socks'], ['bump', 'tall']],
    text: 'Four socks, and the whole line to themselves.',
  },
  {
    day: -101,
    type: 'letter',
    title: 'Before you arrive',
    time: '22:15',
    greeting: 'Dear little one,',
    signOff: 'Yours already',
    text: `We don’t know your name yet, so we call you Plum. You wake when I lie down and go quiet when anyone else wants to feel.

Here is what is waiting for you: a flat with one good window, a cat who will pretend not to care, and two people who have read the instructions for the car seat several times.

There is no hurry. We only wanted you to know that the light is on.`,
  },
  {
    day: -100,
    time: '00:05',
    title: 'The cot is up',
    special: true,
    pictures: [['emptyCot'], ['catInCot', 'wide', 'Eleven minutes later']],
    text: 'Three hours and one screw left over. Marmalade believes we built it for him.',
  },
  {
    day: -40,
    type: 'moment',
    byPartner: true,
    title: 'Hiccups',
    text: 'I put my ear to the bump and you kicked me in it.',
  },
  {
    day: -12,
    title: 'One last slow walk',
    pictures: [['bump', 'tall']],
    text: 'Once round the pond took an hour. The bag is by the door.',
  },
];
