import { layoutsFor } from './arrangements/entryStart';
import { leadOf } from './arrangements/partSegments';
import type { Entry } from './contents/entries';
import type { Part } from './contents/parts';
import { numbered, type PageSetup } from './numbering';
import type { Run } from './pages/paginateRun';
import { runPages } from './pages/runPages';
import type { LaidOutRun } from './runs';
import type { Item, LayoutChoice, Page } from './types';

const spreadOf = (page?: Page) => Math.floor((page?.number ?? 0) / 2);

const isFolio = (item: Item) => item.kind === 'text' && item.role === 'folio';

const withVariant = (part: Part, entry: Entry): Part => ({
  ...part,
  entries: part.entries.map((each) =>
    each.id === entry.id ? { ...each, variant: entry.variant } : each,
  ),
  underHeading: part.underHeading && withVariant(part.underHeading, entry),
});

/** The page or two that an entry would begin on, with its variant. */
function pagesWith(
  entry: Entry,
  { parts, design, startsOnRight }: LaidOutRun,
  setup: PageSetup,
): Page[] {
  const run = parts.map((part) => withVariant(part, entry)) as Run;
  const own = numbered(runPages(run, design, startsOnRight), setup, startsOnRight ? 1 : 2).filter(
    ({ kind, memoryIds }) => kind === 'memories' && memoryIds.includes(entry.id),
  );
  // They are numbered only to give them their sides.
  return own
    .filter((page) => spreadOf(page) === spreadOf(own[0]))
    .map((page) => ({ ...page, items: page.items.filter((item) => !isFolio(item)) }));
}

/** Lays a memory's run out once for each layout, so that every picture is of the real result. */
export function layoutChoicesOf(
  memoryId: string,
  runs: LaidOutRun[],
  setup: PageSetup,
): LayoutChoice[] {
  const holdsIt = ({ entries }: Part) => entries.some(({ id }) => id === memoryId);
  const run = runs.find(({ parts }) => parts.some(holdsIt));
  const part = run?.parts.find(holdsIt);
  const entry = part?.entries.find(({ id }) => id === memoryId);
  if (!run || !part || !entry) return [];

  const { design } = run;
  const room = entry === part.entries[0] ? leadOf(part, design).room : design.contentSize;
  // Two layouts can come out alike. The one that the parent picked then stands for both.
  const byPicture = new Map<string, LayoutChoice>();
  for (const { variant, name } of layoutsFor(entry, room, design)) {
    const pages = pagesWith({ ...entry, variant }, run, setup);
    const picture = JSON.stringify(pages);
    if (!byPicture.has(picture) || variant === entry.variant)
      byPicture.set(picture, { variant, name, pages });
  }
  if (byPicture.size === 0) return [];
  const pages = pagesWith({ ...entry, variant: undefined }, run, setup);
  return [{ variant: null, name: 'Automatic', pages }, ...byPicture.values()];
}
