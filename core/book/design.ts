import { wantsGardenCover, type BookDraft, type BookStyle } from '../records/bookDraft';
import { FORMATS, type Format } from './printProfile';
import { resized, STYLES, type TextStyle } from './text/styles';
import { LINEN, THEMES, type Theme } from './themes';

/** All that the layout knows about how a book looks. Lengths are in points. */
export interface Design {
  format: Format;
  theme: Theme;
  hasDrawings: boolean;
  /**
   * The side of the square that a page's content fills. It fits inside the widest gutter, so a
   * book's length only slides it sideways and never changes what is on a page.
   */
  contentSize: number;
  contentTop: number;
  /** Of a memory's words. */
  body: TextStyle;
  /** Of running text. */
  textWidth: number;
  /**
   * `morePhotoPages` is for a book with too many pages of words, and the last two for one that is too
   * thin to bind. All three have larger photos.
   */
  spacing: 'usual' | 'morePhotoPages' | 'largerPhotos' | 'morePages';
}

/** Room beyond the safe margins, so that the content doesn't crowd them. */
const SPARE = { across: 12, above: 18 };
/** About 75 characters. */
const MAX_TEXT_WIDTH = 444;

/** A parent who chose one of the illustrated style's colours, or its garden, has chosen that style. */
export function styleOf(draft: BookDraft, hasPhotos: boolean): BookStyle {
  const isIllustrated = draft.theme !== undefined || wantsGardenCover(draft) || !hasPhotos;
  return draft.style ?? (isIllustrated ? 'illustrated' : 'photographic');
}

export const formatNameOf = ({ format }: BookDraft) => format ?? 'hardcover';

export function designOf(draft: BookDraft, hasPhotos: boolean): Design {
  const format = FORMATS[formatNameOf(draft)];
  const hasDrawings = styleOf(draft, hasPhotos) === 'illustrated';
  const widestGutter = Math.max(...format.gutters.map(({ width }) => width));
  const contentSize = format.pageSize - 2 * format.safeMargin - widestGutter - SPARE.across;
  return {
    format,
    theme: hasDrawings ? THEMES[draft.theme ?? 'garden'] : LINEN,
    hasDrawings,
    contentSize,
    contentTop: format.safeMargin + SPARE.above,
    body: resized(STYLES.body, format.bodySize),
    textWidth: Math.min(MAX_TEXT_WIDTH, contentSize),
    spacing: 'usual',
  };
}
