import type { Recording } from '../../records/memory';
import { isWordless, type Entry } from '../entries';
import { TYPE } from '../text/styles';
import { PAPER, type Theme } from '../themes';
import { FRAME, indented, MEASURE, MEASURE_INSET, NOTHING, stack, type Block } from './blocks';
import { meadowPage, onNotepaper } from './meadowPage';
import { momentOptions } from './moments';
import { rigid, type Option, type Piece } from './options';
import { proseOf } from './prose';
import { labelBlock, textBlock, type Setting } from './textBlocks';
import { voiceCard } from './voiceCard';

/** A memory's date, text and recording, in each form that an arrangement may ask for. */
export interface Words {
  /** Across the frame, below photos. */
  under: (centred: boolean) => Block;
  /** In a column next to photos, when the words are few enough. */
  beside?: (width: number) => Block;
  /** With no photo. */
  alone: () => Option[];
  /** What runs on after any of these. */
  rest: Piece<Option>[];
  /** Nothing but a date, which can't hold up half a page. */
  slight: boolean;
}

export const NO_WORDS: Words = { under: () => NOTHING, alone: () => [], rest: [], slight: true };

const MOST_IN_NOTE = { letters: 520, lines: 7 };
const MOST_LINES_CENTRED = 3;

function noteWords(entry: Entry, theme: Theme, lineCount: number): Words {
  const note = (titleStyle: typeof TYPE.title, setting: Setting) =>
    stack(
      labelBlock([entry.date, entry.age], theme, setting),
      4,
      textBlock(entry.title, titleStyle, { ...setting, maxHeight: 3 * titleStyle.leading }),
      5,
      textBlock(entry.text, TYPE.body, setting),
    );
  const flushLeft = note(TYPE.title, { width: MEASURE });
  const align = lineCount > MOST_LINES_CENTRED ? 'left' : 'center';
  const centred: Block = {
    height: flushLeft.height,
    draw: (x, y) => note(TYPE.title, { width: MEASURE, align }).draw(x + MEASURE_INSET, y),
  };
  return {
    under: (isCentred) => (isCentred ? centred : flushLeft),
    beside: (width) => note(TYPE.smallTitle, { width }),
    alone: () => momentOptions(entry, theme),
    rest: [],
    slight: isWordless(entry),
  };
}

function voiceWords(entry: Entry, recording: Recording, theme: Theme): Words {
  const card = voiceCard(entry, recording, theme);
  const whiteCard = () => voiceCard(entry, recording, { ...theme, card: PAPER });
  return {
    under: () => card,
    alone: () => [
      rigid('voiceCard', card),
      ...meadowPage('voiceCard', whiteCard(), entry.special, theme),
    ],
    rest: [],
    slight: false,
  };
}

function proseWords(entry: Entry, theme: Theme): Words {
  const arrangement = entry.form === 'letter' ? 'letter' : 'story';
  const { head, rest } = proseOf(entry, arrangement, theme);
  if (entry.recording) {
    const card = voiceCard(
      { ...entry, date: '', age: '', title: '', text: '' },
      entry.recording,
      theme,
    );
    rest.push({ part: 'more', gapAbove: 20, options: [rigid('voiceCard', card)] });
  }
  const ownPage =
    rest.length > 0 ? [] : meadowPage(arrangement, onNotepaper(head), entry.special, theme);
  return {
    under: () => head,
    alone: () => [rigid(arrangement, head), ...ownPage],
    rest,
    slight: false,
  };
}

export function wordsOf(entry: Entry, theme: Theme): Words {
  const mayBeNote = entry.form === 'note' && entry.text.length <= MOST_IN_NOTE.letters;
  const lineCount = mayBeNote
    ? textBlock(entry.text, TYPE.body, { width: MEASURE }).height / TYPE.body.leading
    : Infinity;
  if (lineCount > MOST_IN_NOTE.lines) return proseWords(entry, theme);
  return entry.recording
    ? voiceWords(entry, entry.recording, theme)
    : noteWords(entry, theme, lineCount);
}

/** A lone photo's caption joins the words, so that it isn't held to the photo's width. */
export function withCaption(words: Words, caption: string): Words {
  if (!caption) return words;
  const { under, beside } = words;
  const set = (setting: Setting) =>
    textBlock(caption, TYPE.caption, { ...setting, maxHeight: FRAME.size / 4 });
  const above = (centred: boolean) =>
    centred
      ? indented(MEASURE_INSET, set({ width: MEASURE, align: 'center' }))
      : set({ width: MEASURE });
  return {
    ...words,
    under: (centred) => stack(above(centred), 12, under(centred)),
    beside:
      beside && ((width) => stack(beside(width), 12, textBlock(caption, TYPE.caption, { width }))),
  };
}
