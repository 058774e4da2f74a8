import { plusDays, today } from '@plumlet/core/calendar/days';
import { IN_BETWEEN } from '@plumlet/core/family/chapterOutlines';
import { FIRST_CHILD_ID } from '@plumlet/core/records/ids';
import { aCareEntry, aMemory } from '@plumlet/core/test/builders';
import { screen } from '@testing-library/react-native';

import { AppPhone, pick, tap } from '../../../e2e/support/AppPhone';
import { inUnits } from '../../../e2e/support/inUnits';
import { daysAgo, endPregnancyOn, expectAgain, expectBean } from '../../../e2e/support/loss';
import { addTwin } from '../../services/family/children';
import { letChildRest } from '../../services/family/rest';

describe('what a pregnancy that ended left behind', () => {
  let phone;
  beforeEach(async () => {
    phone = await inUnits(await expectBean(new AppPhone()));
    await endPregnancyOn(phone);
  });

  async function countBeforeAndAfterAsking(text) {
    await screen.findByText('Show earlier entries');
    const before = screen.queryAllByText(text).length;
    await tap('Show earlier entries');
    return [before, (await screen.findAllByText(text)).length];
  }

  it.each([
    ['Log', 'Kick counter'],
    ['Timeline', 'The scan'],
  ])('shows on the %s tab only when asked for', async (tab, text) => {
    await phone.openTab(tab);

    expect(await countBeforeAndAfterAsking(text)).toEqual([0, 1]);
  });

  it.each([
    ['KickCounter', /7 kicks/],
    ['ContractionTimer', 'Lasted 1 min'],
    ['Weight', /68.* kg/],
  ])('shows in the next one’s %s only when asked for', async (route, text) => {
    await expectAgain(phone);
    await phone.openScreen(route);

    expect(await countBeforeAndAfterAsking(text)).toEqual([0, 1]);
  });

  it('doesn’t cut the timeline short at a later memory put in its chapter', async () => {
    await phone.save('memory', aMemory({ title: 'A walk', occurredAt: daysAgo(20) }));
    await phone.save('memory', aMemory({ chapterId: 'pregnancy', occurredAt: daysAgo(1) }));
    await phone.openTab('Timeline');

    expect(await screen.findByText('A walk')).toBeOnTheScreen();
  });

  it('stays out of the timeline after a jump to a later chapter', async () => {
    await expectAgain(phone);
    await phone.save('memory', aMemory({ occurredAt: daysAgo(70) }));
    await phone.openTab('Timeline');

    await tap('Jump to a chapter');
    await tap(new RegExp(IN_BETWEEN.title));

    await screen.findByText('Back to today');
    expect(await countBeforeAndAfterAsking('The scan')).toEqual([0, 1]);
  });

  it('gives no name to a new letter', async () => {
    await phone.openScreen('MemoryEditor', { type: 'letter' });

    expect(await screen.findByDisplayValue('Dear you,')).toBeOnTheScreen();
  });
});

describe('a born child’s tree', () => {
  const birthDate = plusDays(today(), -40);
  let phone;
  beforeEach(async () => {
    phone = await new AppPhone().startGarden({ date: birthDate, babyName: 'Juno' });
  });

  it('rests from Name and dates', async () => {
    await phone.openScreen('NameAndDates');

    await tap('Let this tree rest');
    await tap('Let the tree rest');

    expect(await screen.findByText(/^Juno’s tree is resting/)).toBeOnTheScreen();
  });

  it('can’t rest from before the birth', async () => {
    await phone.openScreen('NameAndDates');

    await tap('Let this tree rest');
    await pick('Resting since', plusDays(birthDate, -1));
    await tap('Let the tree rest');

    expect(await screen.findByText('That is before the birth')).toBeOnTheScreen();
  });

  describe('while it rests', () => {
    beforeEach(() => letChildRest(phone.account, FIRST_CHILD_ID, today()));

    it('grows again with an Undo that the Log tab leads to', async () => {
      await phone.openTab('Log');

      await tap(/^Name and dates/);
      await tap('Undo');

      expect(await screen.findByText('Let this tree rest')).toBeOnTheScreen();
    });

    it('has no sleep that is still going', async () => {
      const asleep = { kind: 'sleep', feedType: null, ml: null, start: daysAgo(1) };
      await phone.save('careEntry', aCareEntry(asleep));
      await phone.openScreen('CareLog');

      expect(await screen.findByText('Sleep')).toBeOnTheScreen();
    });

    it('suggests no firsts and no prompts', async () => {
      await phone.openScreen('MemoryEditor', { type: 'moment' });

      await screen.findByLabelText('Title');
      expect(screen.queryByText(/^First |something to write about/)).toBeNull();
    });
  });
});

it('goes on with one twin when the other rests before the birth', async () => {
  const phone = await expectBean(new AppPhone());
  await addTwin(phone.account, await phone.journal(), 'Pip');
  await phone.openScreen('NameAndDates');

  await tap('Let one child’s story rest');
  await tap('Bean', 'radio');
  await tap('Let their story rest');

  await screen.findByText(/^Bean’s story is resting/);
  expect(await phone.journal()).toMatchObject({ stage: 'pregnant', babyName: 'Pip' });
});

it('doesn’t offer a pregnancy that ended in a sibling’s new memory', async () => {
  const phone = await new AppPhone().startGarden({ babyName: 'Juno' });
  const journalId = await phone.save('child', { name: 'Bean' });
  await phone.save('pregnancy', { journalId, dueDate: plusDays(today(), 200), endedOn: today() });
  await phone.openScreen('MemoryEditor', { type: 'moment' });

  await screen.findByLabelText('Title');
  expect(screen.queryByText('Who is it about?')).toBeNull();
});
