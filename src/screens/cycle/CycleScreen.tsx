import type { Day } from '@plumlet/core/calendar/days';
import { containsDay } from '@plumlet/core/cycle/cycles';
import { firstOfMonth } from '@plumlet/core/cycle/monthGrid';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import { readCycleMonth } from '../../services/cycle/cycleMonth';
import { CycleCalendar } from './CycleCalendar';
import { CycleHeading } from './CycleHeading';
import { DaySheet } from './DaySheet';
import { HealthImportRow } from './HealthImportRow';
import { NotBirthControl } from './NotBirthControl';

export function CycleScreen() {
  const { journals, today } = useFamily();
  const dates = journals.map((journal) => journal.dates);
  const [firstDay, setFirstDay] = useState(firstOfMonth(today));
  const [openDay, setOpenDay] = useState<Day | null>(null);
  const query = useStoreQuery({
    key: ['cycleMonth', dates, firstDay, today],
    topics: ['cycleDay'],
    read: (account) => readCycleMonth(account, { dates, firstDay, today }),
    keepsPrevious: true,
  });

  const footer = (
    <>
      <NotBirthControl />
      <Button label="Log today" icon="add" onPress={() => setOpenDay(today)} />
    </>
  );
  return (
    <Screen bar={<TopBar title="Cycle" />} footer={footer}>
      <Loaded query={query}>
        {(month) => (
          <>
            <CycleHeading cycle={month.cycles.find((cycle) => containsDay(cycle, today))} />
            <CycleCalendar month={month} onChooseMonth={setFirstDay} onChooseDay={setOpenDay} />
            <Card padding="rows">
              <HealthImportRow />
            </Card>
          </>
        )}
      </Loaded>
      {openDay && <DaySheet key={openDay} date={openDay} onClose={() => setOpenDay(null)} />}
    </Screen>
  );
}
