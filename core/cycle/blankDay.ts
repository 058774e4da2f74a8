import type { Day } from '../calendar/days';
import type { CycleDay } from '../records/personal';

export const blankDay = (date: Day, source: CycleDay['source']): CycleDay => ({
  date,
  flow: 'none',
  bbtC: null,
  mucus: null,
  ovulationTest: null,
  symptoms: [],
  note: '',
  source,
});

/** Whether a day holds anything besides its flow. */
export const hasNotes = ({ bbtC, mucus, ovulationTest, symptoms, note }: CycleDay) =>
  Boolean(bbtC || mucus || ovulationTest || symptoms.length > 0 || note);
