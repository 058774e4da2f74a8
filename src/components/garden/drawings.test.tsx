import { aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone } from '../../../e2e/support/AppPhone';
import { mountDrawings } from '../../../e2e/support/drawings';

mountDrawings();

it.each([
  ['a memory’s flower', 'Home', 'A flower for First bath'],
  ['a chapter’s picture', 'Memories', /Getting to know you/],
  ['the book’s banner', 'Memories', /^Your keepsake book/],
])('draws %s in native shapes', async (_drawing, tab, name) => {
  const phone = await new AppPhone().startGarden();
  await phone.save('memory', aMemory({ special: true }));

  await phone.openTab(tab);

  const button = await screen.findByRole('button', { name });
  expect(button.findAll(({ type }) => type === 'RNSVGPath').length).toBeGreaterThan(0);
});
