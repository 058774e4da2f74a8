import { startOf } from './arrangements/entrySegments';
import { leadOf } from './arrangements/partSegments';
import type { Part } from './contents/parts';
import { numbered, type Finish } from './numbering';
import { runPages, type Run } from './pages/runPages';
import type { LaidOutRun } from './runs';
import type { LayoutChoice } from './types';

const holds = (memoryId: string) => (part: Part) => part.entries.some(({ id }) => id === memoryId);

/** Lays a memory's run out once for each layout, so that every picture is of the real result. */
export function layoutChoicesOf(
  memoryId: string,
  runs: LaidOutRun[],
  finish: Finish,
): LayoutChoice[] {
  const { design } = finish;
  const run = runs.find(({ parts }) => parts.some(holds(memoryId)));
  const part = run?.parts.find(holds(memoryId));
  const entry = part?.entries.find(({ id }) => id === memoryId);
  if (!run || !part || !entry) return [];

  const room = entry === part.entries[0] ? leadOf(part, design).room : design.contentSize;
  const layouts = startOf(entry, room, design).layouts();
  if (layouts.length === 0) return [];

  return [{ variant: null, name: 'Automatic' }, ...layouts].map(({ variant, name }) => {
    const changed = { ...entry, variant: variant ?? undefined };
    const entries = part.entries.map((each) => (each === entry ? changed : each));
    const parts = run.parts.map((each) => (each === part ? { ...part, entries } : each)) as Run;
    const all = numbered(
      runPages(parts, design, run.sides),
      finish,
      run.sides.startsOnRight ? 1 : 2,
    );
    const own = all.filter(
      ({ kind, memoryIds }) => kind === 'memories' && memoryIds.includes(memoryId),
    );
    const spreadOf = (number = 0) => Math.floor(number / 2);
    const pages = own
      .filter(({ number }) => spreadOf(number) === spreadOf(own[0]?.number))
      .map((page) => ({
        ...page,
        items: page.items.filter((item) => item.kind !== 'text' || item.role !== 'folio'),
      }));
    return { variant, name, pages };
  });
}
