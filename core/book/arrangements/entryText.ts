import type { Recording } from '../../records/memory';
import { isWordless, type Entry } from '../entries';
import {
  CONTENT,
  EMPTY_BLOCK,
  indented,
  stack,
  TEXT_INSET,
  TEXT_WIDTH,
  type Block,
} from '../layout/blocks';
import { fixedHeight, type Candidate, type Segment } from '../layout/segments';
import { labelBlock, textBlock, type TextBounds } from '../layout/textBlocks';
import { STYLES } from '../text/styles';
import { PAPER, type Theme } from '../themes';
import { meadowCandidates, onNotepaper } from './meadowPage';
import { momentCandidates } from './moments';
import { proseOf } from './prose';
import { voiceCard } from './voiceCard';

/** A memory's date, text and recording, in each form that an arrangement may ask for. */
export interface EntryText {
  /** At full width, below photos. */
  under: (centred: boolean) => Block;
  /** In a column next to photos, when the words are few enough. */
  beside?: (width: number) => Block;
  /** With no photo. */
  alone: () => Candidate[];
  /** What follows any of these, on the same page or later ones. */
  rest: Segment[];
  /** Too little to fill a column beside a photo. */
  isDateOnly: boolean;
}

export const NO_TEXT: EntryText = {
  under: () => EMPTY_BLOCK,
  alone: () => [],
  rest: [],
  isDateOnly: true,
};

/** A longer note is laid out as running text. */
const MAX_NOTE = { characters: 520, lines: 7 };
const MAX_CENTRED_LINES = 3;

function noteText(entry: Entry, theme: Theme, lineCount: number): EntryText {
  const note = (titleStyle: typeof STYLES.title, bounds: TextBounds) =>
    stack(
      labelBlock([entry.date, entry.age], theme, bounds),
      4,
      textBlock(entry.title, titleStyle, { ...bounds, maxHeight: 3 * titleStyle.leading }),
      5,
      textBlock(entry.text, STYLES.body, bounds),
    );
  const flushLeft = note(STYLES.title, { width: TEXT_WIDTH });
  const align = lineCount > MAX_CENTRED_LINES ? 'left' : 'center';
  const centred: Block = {
    height: flushLeft.height,
    draw: (x, y) => note(STYLES.title, { width: TEXT_WIDTH, align }).draw(x + TEXT_INSET, y),
  };
  return {
    under: (isCentred) => (isCentred ? centred : flushLeft),
    beside: (width) => note(STYLES.smallTitle, { width }),
    alone: () => momentCandidates(entry, theme),
    rest: [],
    isDateOnly: isWordless({ ...entry, addedLines: [] }),
  };
}

function voiceText(entry: Entry, recording: Recording, theme: Theme): EntryText {
  const card = voiceCard(entry, recording, theme);
  const whiteCard = () => voiceCard(entry, recording, { ...theme, card: PAPER });
  return {
    under: () => card,
    alone: () => [
      fixedHeight('voiceCard', card),
      ...meadowCandidates('voiceCard', whiteCard(), entry.special, theme),
    ],
    rest: [],
    isDateOnly: false,
  };
}

function proseText(entry: Entry, theme: Theme): EntryText {
  const arrangement = entry.form === 'letter' ? 'letter' : 'story';
  const { head, rest } = proseOf(entry, arrangement, theme);
  if (entry.recording) {
    const card = voiceCard(
      { ...entry, date: '', age: '', title: '', text: '' },
      entry.recording,
      theme,
    );
    rest.push({ kind: 'media', entry, gapAbove: 20, candidates: [fixedHeight('voiceCard', card)] });
  }
  const ownPage =
    rest.length > 0 ? [] : meadowCandidates(arrangement, onNotepaper(head), entry.special, theme);
  return {
    under: () => head,
    alone: () => [fixedHeight(arrangement, head), ...ownPage],
    rest,
    isDateOnly: false,
  };
}

export function entryTextOf(entry: Entry, theme: Theme): EntryText {
  const mayBeNote = entry.form === 'note' && entry.text.length <= MAX_NOTE.characters;
  const lineCount = mayBeNote
    ? textBlock(entry.text, STYLES.body, { width: TEXT_WIDTH }).height / STYLES.body.leading
    : Infinity;
  if (lineCount > MAX_NOTE.lines) return proseText(entry, theme);
  return entry.recording
    ? voiceText(entry, entry.recording, theme)
    : noteText(entry, theme, lineCount);
}

/** A lone photo's caption joins the text, so that it isn't held to the photo's width. */
export function withCaption(text: EntryText, caption: string): EntryText {
  if (!caption) return text;
  const { under, beside } = text;
  const captionBlock = (bounds: TextBounds) =>
    textBlock(caption, STYLES.caption, { ...bounds, maxHeight: CONTENT.size / 4 });
  const above = (centred: boolean) =>
    centred
      ? indented(TEXT_INSET, captionBlock({ width: TEXT_WIDTH, align: 'center' }))
      : captionBlock({ width: TEXT_WIDTH });
  return {
    ...text,
    under: (centred) => stack(above(centred), 12, under(centred)),
    beside:
      beside &&
      ((width) => stack(beside(width), 12, textBlock(caption, STYLES.caption, { width }))),
  };
}
