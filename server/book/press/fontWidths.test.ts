import table from '../../../core/book/text/fontWidths.json';
import { measureFonts } from './fontWidths';

describe('the table that `npm run book:widths` writes', () => {
  it('matches the installed fonts and emoji', () => {
    expect(table).toEqual(measureFonts());
  });
});
