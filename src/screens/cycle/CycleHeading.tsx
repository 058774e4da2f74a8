import { dayOfCycle } from '@plumlet/core/cycle/cycles';

import { ScreenHeading } from '../../components/ScreenHeading';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import type { EstimatedCycle } from '../../services/cycle/cycleMonth';

const EYEBROW = 'Only you see this';

export function CycleHeading({ cycle }: { cycle: EstimatedCycle | undefined }) {
  const { today, dateWords } = useFamily();
  const { stage } = useJournal();
  if (!cycle) {
    return (
      <ScreenHeading eyebrow={EYEBROW} title="Your cycle">
        {stage === 'pregnant'
          ? 'There are no estimates during a pregnancy. Everything you noted is still here.'
          : 'Tap a day to note it. Once a period is logged, an estimate appears here.'}
      </ScreenHeading>
    );
  }

  const basis = {
    temperature: 'your temperatures',
    test: 'your ovulation test',
    length: `a cycle of ${cycle.length} days`,
  }[cycle.fertile.basis];
  const { from, to } = cycle.fertile;
  const dates = `${dateWords.dayAndMonth(from)} to ${dateWords.dayAndMonth(to)}`;
  const cycleDays = `days ${dayOfCycle(cycle, from)}–${dayOfCycle(cycle, to)}`;
  const mayBe = to < today ? 'may have been' : 'may be';
  return (
    <ScreenHeading eyebrow={EYEBROW} title={`Cycle day ${dayOfCycle(cycle, today)}`}>
      {`Going by ${basis}, your more fertile days ${mayBe} ${dates} (${cycleDays}).`}
    </ScreenHeading>
  );
}
