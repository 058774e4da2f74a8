import { PAGE_LIMITS, type PressItem } from '@plumlet/core/api/bookPages';
import { ART } from '@plumlet/core/book/draw/art';
import { FONT_NAMES } from '@plumlet/core/book/text/styles';
import { BOOK_FORMATS } from '@plumlet/core/records/bookDraft';
import { TEXT_LIMITS, UUID_PATTERN } from '@plumlet/core/records/fields';

// The book's requests in JSON Schema, which Fastify compiles. yup would take seconds over a long book.

type Fields = Record<string, object>;

const objectOf = (required: Fields, optional: Fields = {}) => ({
  type: 'object',
  properties: { ...required, ...optional },
  required: Object.keys(required),
  additionalProperties: false,
});

const between = (minimum: number, maximum: number) => ({ type: 'number', minimum, maximum });
const countUpTo = (maximum: number) => ({ type: 'integer', minimum: 1, maximum });
const matching = ({ source }: RegExp) => ({ type: 'string', pattern: source });

const MAX_VOLUMES = 1_000;

const boolean = { type: 'boolean' };
const color = matching(/^#[0-9A-Fa-f]{6}$/);
const fileId = matching(UUID_PATTERN);
const recordId = matching(/^[\w:-]{1,100}$/);
const coordinate = between(-PAGE_LIMITS.length, PAGE_LIMITS.length);
const length = between(0, PAGE_LIMITS.length);

const boxWithSides = (side: object) =>
  objectOf({ x: coordinate, y: coordinate, width: side, height: side });

const box = boxWithSides(length);
/** For what is scaled to fit. */
const frameSide = between(0.01, PAGE_LIMITS.length);
const frame = boxWithSides(frameSide);
const focus = objectOf({ x: between(0, 1), y: between(0, 1) });

const itemOf = (kind: PressItem['kind'], required: Fields, optional?: Fields) =>
  objectOf({ kind: { const: kind }, ...required }, optional);

const text = itemOf(
  'text',
  {
    box,
    text: { type: 'string', maxLength: PAGE_LIMITS.charactersInLine },
    face: { enum: Object.keys(FONT_NAMES) },
    size: between(0, PAGE_LIMITS.typeSize),
    tracking: between(0, PAGE_LIMITS.typeSize),
    color,
    baseline: coordinate,
    align: { enum: ['left', 'center', 'right'] },
    rightToLeft: boolean,
  },
  { turned: boolean },
);
const photo = itemOf('photo', { box: frame, memoryId: recordId, photoId: fileId, focus });
const shape = itemOf('shape', { box, color, radius: length });
const art = itemOf(
  'art',
  { box: frame, name: { enum: Object.keys(ART) }, round: boolean },
  { plumlets: countUpTo(PAGE_LIMITS.plumlets) },
);
const code = itemOf('code', { box: frame, memoryId: recordId, fileId });

const canvasWith = (...kinds: object[]) =>
  objectOf({
    width: length,
    height: length,
    bleed: length,
    items: {
      type: 'array',
      items: { type: 'object', discriminator: { propertyName: 'kind' }, oneOf: kinds },
    },
  });

export const buildRequestSchema = objectOf({
  version: { type: 'integer', minimum: 1 },
  volume: objectOf({
    number: countUpTo(MAX_VOLUMES),
    volumeCount: countUpTo(MAX_VOLUMES),
    title: { ...matching(/^[^\0]+$/), maxLength: TEXT_LIMITS.title },
    format: { enum: BOOK_FORMATS },
    cover: canvasWith(text, photo, shape, art),
    pages: { type: 'array', items: canvasWith(text, photo, shape, art, code) },
  }),
  records: {
    type: 'array',
    maxItems: PAGE_LIMITS.records,
    items: objectOf({ id: recordId, isPrivate: boolean }),
  },
});

export const cropsRequestSchema = objectOf({
  crops: {
    type: 'array',
    minItems: 1,
    maxItems: PAGE_LIMITS.items.photo,
    items: objectOf({
      photoId: fileId,
      box: objectOf({ width: frameSide, height: frameSide }),
      focus,
    }),
  },
});
