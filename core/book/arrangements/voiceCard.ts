import { stopwatchText } from '../../calendar/wording';
import type { Recording } from '../../records/memory';
import type { Entry } from '../entries';
import { box, CONTENT, EMPTY_BLOCK, expanded, shape, stack, type Block } from '../layout/blocks';
import { labelBlock, textBlock } from '../layout/textBlocks';
import { STYLES } from '../text/styles';
import { PAPER, type Theme } from '../themes';

const PADDING = 22;
const BAR = { width: 4, step: 8, maxHeight: 38 };
/** The code is 23 mm wide, with the clear margin that a camera needs around it. */
const CODE_BOX = { size: 84, margin: 9 };

function waveformBlock(loudness: number[], width: number, theme: Theme): Block {
  const count = Math.floor((width - BAR.width) / BAR.step) + 1;
  const peakOf = (bar: number) => {
    const from = Math.floor((bar * loudness.length) / count);
    const to = Math.floor(((bar + 1) * loudness.length) / count);
    return Math.max(0, ...loudness.slice(from, Math.max(to, from + 1)));
  };
  // Scaled to its own loudest moment, so that a quiet recording isn't flat.
  const loudest = Math.max(0.05, ...loudness);
  return {
    height: BAR.maxHeight,
    draw: (x, y) =>
      Array.from({ length: count }, (_, bar) => {
        const height = Math.max(BAR.width, (BAR.maxHeight * peakOf(bar)) / loudest);
        const at = box(x + bar * BAR.step, y + (BAR.maxHeight - height) / 2, BAR.width, height);
        return shape(at, theme.wave, BAR.width / 2);
      }),
  };
}

function codeBlock(url: string, theme: Theme): Block {
  const { size, margin } = CODE_BOX;
  const code: Block = {
    height: size,
    draw(x, y) {
      const at = box(x, y, size, size);
      return [shape(at, PAPER, 8), { kind: 'code', box: expanded(at, -margin), url }];
    },
  };
  const bounds = { width: size, align: 'center' } as const;
  return stack(code, 4, labelBlock(['Scan to listen'], theme, bounds, STYLES.smallLabel));
}

export function voiceCard(entry: Entry, { durationMs, waveform }: Recording, theme: Theme): Block {
  const code = entry.listeningLink ? codeBlock(entry.listeningLink, theme) : EMPTY_BLOCK;
  const width = CONTENT.size - 2 * PADDING - (entry.listeningLink ? CODE_BOX.size + PADDING : 0);
  const length = durationMs > 0 ? ` ${stopwatchText(durationMs)}` : '';
  const words = stack(
    labelBlock([entry.date, entry.age, `Voice note${length}`], theme, { width }),
    4,
    textBlock(entry.title, STYLES.smallTitle, { width, maxHeight: 70 }),
    10,
    waveformBlock(waveform, width, theme),
    10,
    textBlock(entry.text, STYLES.body, { width, maxHeight: 240 }),
  );
  const height = Math.max(words.height + 2 * PADDING, code.height + PADDING);
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, CONTENT.size, height), theme.card, 14),
      ...words.draw(x + PADDING, y + (height - words.height) / 2),
      ...code.draw(x + CONTENT.size - PADDING - CODE_BOX.size, y + (height - code.height) / 2 + 2),
    ],
  };
}
