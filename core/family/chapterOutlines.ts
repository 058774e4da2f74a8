import type { GardenStage } from '../garden/gardenOn';

/** The shelves of the Memories tab. */
export const CHAPTER_PARTS = {
  earlier: 'Earlier chapters',
  waiting: 'Waiting for you',
  firstYear: 'First year',
  secondYear: 'Second year',
  thirdYear: 'Third year',
  later: 'And after',
};

/** What is true of a chapter in every family. */
export interface ChapterOutline {
  /** Such as `weeks-14-27` or `month-3`. */
  topic: string;
  part: keyof typeof CHAPTER_PARTS;
  /** When it is: "Month 1". */
  label: string;
  /** Its name until a parent retitles it: "Getting to know you". */
  title: string;
  garden: GardenStage;
}

const waiting = (
  topic: string,
  label: string,
  title: string,
  garden: GardenStage,
): ChapterOutline => ({ topic, part: 'waiting', label, title, garden });

export const TRYING = waiting('trying', 'Trying', 'Hoping for you', 'soil');
export const ENDED_PREGNANCY = waiting('pregnancy', 'A pregnancy', 'Held close', 'shoots');
export const IN_BETWEEN = waiting('between', 'In between', 'The days between', 'soil');
export const BIRTH = waiting('birth', 'Birth', 'The day you came', 'fruit');

export const endedPregnancyOf = (name?: string): ChapterOutline =>
  name ? { ...ENDED_PREGNANCY, title: `${name}, held close` } : ENDED_PREGNANCY;

export const TRIMESTERS = [
  { firstWeek: 1, outline: waiting('weeks-1-13', 'Weeks 1–13', 'First shoots', 'shoots') },
  { firstWeek: 14, outline: waiting('weeks-14-27', 'Weeks 14–27', 'In full leaf', 'leaves') },
  { firstWeek: 28, outline: waiting('weeks-28', 'From week 28', 'In bloom', 'bloom') },
];

export const MONTHS: ChapterOutline[] = [
  'Getting to know you',
  'Finding our rhythm',
  'Small hours, soft light',
  'Out in the world',
  'Good company',
  'Halfway round the sun',
  'Busy days',
  'So much to see',
  'Your own ways',
  'Part of everything',
  'Little adventures',
  'Nearly one',
].map((title, index) => ({
  topic: `month-${index + 1}`,
  part: 'firstYear',
  label: `Month ${index + 1}`,
  title,
  garden: 'fruit',
}));

export const QUARTERS: ChapterOutline[] = [
  'One candle',
  'Into everything',
  'Pockets full of treasure',
  'Nearly two',
  'Two candles',
  'Again, again',
  'Big ideas',
  'Nearly three',
].map((title, index) => ({
  topic: `quarter-${index + 1}`,
  part: index < 4 ? 'secondYear' : 'thirdYear',
  label: `Months ${13 + index * 3}–${15 + index * 3}`,
  title,
  garden: 'fruit',
}));

export const LATER: ChapterOutline = {
  topic: 'later',
  part: 'later',
  label: 'Later',
  title: 'And on you grow',
  garden: 'fruit',
};

/** Takes the place of every chapter after the day that a tree began to rest. */
export const RESTING: ChapterOutline = {
  topic: 'resting',
  part: 'later',
  label: 'Since then',
  title: 'With love, always',
  garden: 'fruit',
};
