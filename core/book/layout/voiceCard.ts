import { stopwatchText } from '../../calendar/wording';
import type { Recording } from '../../records/memory';
import type { Entry } from '../entries';
import { TYPE } from '../text/styles';
import { PAPER, type Theme } from '../themes';
import { box, FRAME, grown, NOTHING, shape, stack, type Block } from './blocks';
import { labelBlock, textBlock } from './textBlocks';

const PADDING = 22;
const BAR = { width: 4, step: 8, tallest: 38 };
/** The code is 23 mm wide, with the clear margin that a camera needs around it. */
const CODE_TILE = { size: 84, margin: 9 };

function waveformBlock(loudness: number[], width: number, theme: Theme): Block {
  const count = Math.floor((width - BAR.width) / BAR.step) + 1;
  const peakOf = (bar: number) => {
    const from = Math.floor((bar * loudness.length) / count);
    const to = Math.floor(((bar + 1) * loudness.length) / count);
    return Math.max(0, ...loudness.slice(from, Math.max(to, from + 1)));
  };
  // Scaled to its own loudest moment, so that a whisper has a shape too.
  const loudest = Math.max(0.05, ...loudness);
  return {
    height: BAR.tallest,
    draw: (x, y) =>
      Array.from({ length: count }, (_, bar) => {
        const height = Math.max(BAR.width, (BAR.tallest * peakOf(bar)) / loudest);
        const at = box(x + bar * BAR.step, y + (BAR.tallest - height) / 2, BAR.width, height);
        return shape(at, theme.wave, BAR.width / 2);
      }),
  };
}

function codeBlock(url: string, theme: Theme): Block {
  const { size, margin } = CODE_TILE;
  const tile: Block = {
    height: size,
    draw(x, y) {
      const at = box(x, y, size, size);
      return [shape(at, PAPER, 8), { kind: 'code', box: grown(at, -margin), url }];
    },
  };
  const setting = { width: size, align: 'center' } as const;
  return stack(tile, 4, labelBlock(['Scan to listen'], theme, setting, TYPE.smallLabel));
}

export function voiceCard(entry: Entry, { durationMs, waveform }: Recording, theme: Theme): Block {
  const code = entry.listeningLink ? codeBlock(entry.listeningLink, theme) : NOTHING;
  const width = FRAME.size - 2 * PADDING - (entry.listeningLink ? CODE_TILE.size + PADDING : 0);
  const length = durationMs > 0 ? ` ${stopwatchText(durationMs)}` : '';
  const words = stack(
    labelBlock([entry.date, entry.age, `Voice note${length}`], theme, { width }),
    4,
    textBlock(entry.title, TYPE.smallTitle, { width, maxHeight: 70 }),
    10,
    waveformBlock(waveform, width, theme),
    10,
    textBlock(entry.text, TYPE.body, { width, maxHeight: 240 }),
  );
  const height = Math.max(words.height + 2 * PADDING, code.height + PADDING);
  return {
    height,
    draw: (x, y) => [
      shape(box(x, y, FRAME.size, height), theme.card, 14),
      ...words.draw(x + PADDING, y + (height - words.height) / 2),
      ...code.draw(x + FRAME.size - PADDING - CODE_TILE.size, y + (height - code.height) / 2 + 2),
    ],
  };
}
