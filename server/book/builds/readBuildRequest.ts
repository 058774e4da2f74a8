import { setImmediate as nextTurn } from 'node:timers/promises';

import {
  PAGE_LIMITS,
  PAGES_VERSION,
  type BuildRequest,
  type PressCanvas,
  type PressVolume,
} from '@plumlet/core/api/bookPages';
import { cannotPrint, type Place } from '@plumlet/core/book/checkVolume';
import type { Size } from '@plumlet/core/book/geometry';
import { sum } from '@plumlet/core/book/layout/blocks';
import { FORMATS, spineFor } from '@plumlet/core/book/printProfile';
import { unprintableIn } from '@plumlet/core/book/text/characters';
import type { FastifyRequest } from 'fastify';
import { number, object } from 'yup';

import { formatOf } from '../../http/appFormat';
import { readInput } from '../../http/readInput';
import { Refusal } from '../../http/refusals';
import { buildRequestSchema } from './pagesSchema';

const versionSchema = object({ version: number().required() }).required();

/** Once for each emoji, and more for a flag or a family. */
const EMOJI_PART = /\p{Extended_Pictographic}|\p{Regional_Indicator}|\u20E3/gu;
/** The layout rounds a cover's width. */
const TOLERANCE_POINTS = 0.01;

const invalid = (problem: string) =>
  new Refusal(400, 'invalid', `Our press can’t take these pages: ${problem}.`);

export function readWithSchema<Body>(request: FastifyRequest, schema: object): Body {
  const validate = request.compileValidationSchema(schema);
  if (validate(request.body)) return request.body as Body;
  const [first] = validate.errors ?? [];
  throw invalid(`${first?.instancePath} ${first?.message}`.trim());
}

/** The pages that a phone sent, once they are known to be printable and within every limit. */
export async function readBuildRequest(request: FastifyRequest): Promise<BuildRequest> {
  checkVersion(request);
  const sent = readWithSchema<BuildRequest>(request, buildRequestSchema);
  checkFormat(sent.volume);
  checkAmounts(sent.volume);
  await checkCharacters(sent.volume);
  return sent;
}

function checkVersion(request: FastifyRequest) {
  if (formatOf(request) === 1) {
    throw new Refusal(
      426,
      'update_needed',
      'Please update the app to make a PDF or order a book. Your journal and your choices are saved.',
    );
  }
  if (readInput(versionSchema, request.body, { strict: true }).version > PAGES_VERSION) {
    throw new Refusal(
      409,
      'pages_too_new',
      'Our press isn’t ready for this version of the app yet. Please try again another day. Your choices are saved.',
    );
  }
}

function checkFormat({
  number: volumeNumber,
  volumeCount,
  format: name,
  cover,
  pages,
}: PressVolume) {
  const format = FORMATS[name];
  const { pageSize, bleed, board, coverBleed, minPages, maxPages } = format;
  if (volumeNumber > volumeCount) throw invalid(`there is no volume ${volumeNumber}`);
  if (pages.length < minPages || pages.length > maxPages || pages.length % 2 === 1) {
    throw invalid(`a ${name} has an even number of pages from ${minPages} to ${maxPages}`);
  }
  const coverWidth = 2 * board.width + spineFor(format, pages.length);
  const fits =
    hasSize(cover, { width: coverWidth, height: board.height, bleed: coverBleed }) &&
    pages.every((page) => hasSize(page, { width: pageSize, height: pageSize, bleed }));
  if (!fits) throw invalid(`they aren’t the size of its ${name}`);
}

const hasSize = (canvas: PressCanvas, size: Omit<PressCanvas, 'items'>) =>
  (['width', 'height', 'bleed'] as const).every(
    (side) => Math.abs(canvas[side] - size[side]) <= TOLERANCE_POINTS,
  );

const areaOf = ({ width, height }: Size) => width * height;
const linesOn = ({ items }: PressCanvas) => items.filter((item) => item.kind === 'text');
const lengthOfText = (canvas: PressCanvas) => sum(linesOn(canvas).map(({ text }) => text.length));
const areaOfPhotos = ({ items }: PressCanvas) =>
  sum(items.map(({ kind, box }) => (kind === 'photo' ? areaOf(box) : 0)));

function checkAmount(amount: number, limit: number, what: string) {
  if (amount <= limit) return;
  throw new Refusal(
    413,
    'too_large',
    `This book has more ${what} than our press can take. Choose a shorter span, or leave something out.`,
  );
}

function checkAmounts({ cover, pages }: PressVolume) {
  const canvases = [cover, ...pages];
  for (const canvas of canvases) {
    checkAmount(canvas.items.length, PAGE_LIMITS.itemsOnPage, 'on one page');
    checkAmount(lengthOfText(canvas), PAGE_LIMITS.charactersOnPage, 'text on one page');
    const photoShare = areaOfPhotos(canvas) / areaOf(canvas);
    checkAmount(photoShare, PAGE_LIMITS.photoAreaOnPage, 'photos on one page');
  }
  checkAmount(sum(canvases.map(lengthOfText)), PAGE_LIMITS.characters, 'text');
  const items = canvases.flatMap((canvas) => canvas.items);
  for (const [kind, limit] of Object.entries(PAGE_LIMITS.items)) {
    checkAmount(items.filter((item) => item.kind === kind).length, limit, 'on its pages');
  }
}

async function checkCharacters({ cover, pages }: PressVolume) {
  let emojiCount = 0;
  for (const [index, canvas] of [cover, ...pages].entries()) {
    const place: Place = index === 0 ? 'cover' : index;
    for (const { text, face } of linesOn(canvas)) {
      const [character] = unprintableIn(text, face);
      if (character) throw new Refusal(400, 'unprintable', cannotPrint(character, place));
      emojiCount += text.match(EMOJI_PART)?.length ?? 0;
    }
    checkAmount(emojiCount, PAGE_LIMITS.emoji, 'emoji');
    // A long book in a script other than Latin takes long enough to hold up other requests.
    await nextTurn();
  }
}
