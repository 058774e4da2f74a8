import { stopwatchText } from '../../calendar/wording';
import type { Entry } from '../contents/entries';
import type { Design } from '../design';
import {
  box,
  EMPTY_BLOCK,
  indented,
  inMiddleOf,
  row,
  shape,
  stack,
  type Block,
} from '../layout/blocks';
import { labelBlock } from '../layout/textBlocks';
import { STYLES } from '../text/styles';
import { CODE_TILE, codeBlock } from './codes';

const BAR = { width: 3, step: 7, maxHeight: 32 };
const GAP_BESIDE_CODE = 18;
const MIN_WIDTH_BESIDE_CODE = 120;

function waveformBlock(loudness: number[], width: number, color: string): Block {
  const count = Math.floor((width - BAR.width) / BAR.step) + 1;
  const peakOf = (bar: number) => {
    const from = Math.floor((bar * loudness.length) / count);
    const to = Math.floor(((bar + 1) * loudness.length) / count);
    return Math.max(0, ...loudness.slice(from, Math.max(to, from + 1)));
  };
  return {
    height: BAR.maxHeight,
    draw(x, y) {
      // Scaled to its own loudest moment, so that a quiet recording isn't flat.
      const loudest = Math.max(0.05, ...loudness);
      return Array.from({ length: count }, (_, bar) => {
        const height = Math.max(BAR.width, (BAR.maxHeight * peakOf(bar)) / loudest);
        const at = box(x + bar * BAR.step, y + (BAR.maxHeight - height) / 2, BAR.width, height);
        return shape(at, color, BAR.width / 2);
      });
    },
  };
}

/** A recording's waveform and length, with its code if it has one. */
export function recordingBlock({ id, recording, hasCode }: Entry, width: number, design: Design) {
  if (!recording) return EMPTY_BLOCK;
  const { durationMs, waveform } = recording;
  const name = `Voice note ${durationMs > 0 ? stopwatchText(durationMs) : ''}`.trim();
  const soundIn = (room: number) =>
    stack(
      waveformBlock(waveform, room, design.theme.wave),
      4,
      labelBlock([name], design.theme, { width: room }, STYLES.smallLabel),
    );
  if (!hasCode) return soundIn(width);

  const code = codeBlock({ memoryId: id, fileId: recording.id }, 'Scan to listen', design);
  const room = width - CODE_TILE.width - GAP_BESIDE_CODE;
  if (room < MIN_WIDTH_BESIDE_CODE) return stack(soundIn(width), 8, code);
  return row(inMiddleOf(code.height, soundIn(room)), indented(width - CODE_TILE.width, code));
}
