import { withOwnDetails } from '../../family/chapterDetails';
import { chaptersOf } from '../../family/chapters';
import { dueOn } from '../../test/builders';
import { aJournal, BIRTH_DATE } from '../test/journals';
import { pagesOf, textOn } from '../test/reading';

// The birth came so early that the last trimester has no chapter.
const EARLY_BIRTH = { ...dueOn('2026-07-01'), birthDate: BIRTH_DATE };

function textWith(goneId, draft = {}, dates = EARLY_BIRTH) {
  const details = new Map([[goneId, { title: 'The blur', opening: 'Cold tea.' }]]);
  const chapters = withOwnDetails(chaptersOf(dates), details);
  return textOn(pagesOf(aJournal([], { dates, chapters, draft })));
}

const unticking = (id) => ({ chapters: [{ id, included: false }] });

describe('the words of a chapter that the dates took away', () => {
  it('are printed, with what they were written for', () => {
    expect(textWith('weeks-28')).toMatch(/Written for “[^”]*28[^”]*” The blur Cold tea\./);
  });

  it('stay out if that chapter was unticked', () => {
    expect(textWith('weeks-28', unticking('weeks-28'))).not.toContain('Cold tea.');
  });

  it.each(['pregnancy', 'between', 'resting'])('stay out if it was about a loss: %s', (id) => {
    expect(textWith(id)).not.toContain('Cold tea.');
  });

  it('stay out if it was another pregnancy’s', () => {
    expect(textWith('weeks-1-13:2')).not.toContain('Cold tea.');
  });

  describe('when a resting tree’s chapter opens with them', () => {
    const resting = { ...EARLY_BIRTH, restingSince: '2026-04-20' };

    it('are printed', () => {
      expect(textWith('month-5', {}, resting)).toContain('Cold tea.');
    });

    it('stay out if their chapter was unticked', () => {
      expect(textWith('month-5', unticking('month-5'), resting)).not.toContain('Cold tea.');
    });
  });
});
