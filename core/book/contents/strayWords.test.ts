import { withOwnDetails } from '../../family/chapterDetails';
import { chaptersOf } from '../../family/chapters';
import { dueOn } from '../../test/builders';
import { aJournal, BIRTH_DATE } from '../test/journals';
import { pagesOf, textOn } from '../test/reading';

// The birth came so early that the last trimester has no chapter.
const dates = { ...dueOn('2026-07-01'), birthDate: BIRTH_DATE };

function textWith(goneId, draft = {}) {
  const details = new Map([[goneId, { title: 'The blur', opening: 'Cold tea.' }]]);
  const chapters = withOwnDetails(chaptersOf(dates), details);
  return textOn(pagesOf(aJournal([], { dates, chapters, draft })));
}

describe('the words of a chapter that the dates took away', () => {
  it('are printed, with what they were written for', () => {
    expect(textWith('weeks-28')).toMatch(/Written for “[^”]*28[^”]*” The blur Cold tea\./);
  });

  it('stay out if that chapter was unticked', () => {
    const draft = { chapters: [{ id: 'weeks-28', included: false }] };

    expect(textWith('weeks-28', draft)).not.toContain('Cold tea.');
  });

  it('stay out if it was an ended pregnancy’s, which was never ticked', () => {
    expect(textWith('pregnancy')).not.toContain('Cold tea.');
  });
});
