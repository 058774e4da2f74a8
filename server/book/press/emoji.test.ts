import table from '../../../core/book/text/fontWidths.json';
import { emojiDrawing } from './emoji';

it('has a drawing for every emoji that the layout takes as printable', () => {
  const blank = table.emoji.split(' ').filter((emoji) => !emojiDrawing(emoji).markup);

  expect(blank).toEqual([]);
});
