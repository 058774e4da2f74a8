import type { Routes } from './routes';

/** The params for `Tabs` that open a chapter, with the shelf behind it. */
export const chapterRoute = (id: string): Routes['Tabs'] => ({
  screen: 'Memories',
  params: { screen: 'Chapter', params: { id }, initial: false },
});
