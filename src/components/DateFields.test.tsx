import { renderAsync } from '@testing-library/react-native';

import { AppPhone, pick } from '../../e2e/support/AppPhone';
import { ServicesContext } from '../contexts/ServicesContext';
import { InstantField } from './DateFields';

// Eucla, a village on a clock of its own, so that no machine running this shares it.
const ELSEWHERE = '2026-10-20T22:00:00+08:45';

it.each([
  ['time', '22:05', '2026-10-20T22:05:00+08:45'],
  ['date', '2026-10-19', '2026-10-19T22:00:00+08:45'],
])('stays on the clock where it happened when its %s is corrected', async (part, text, moved) => {
  const onChange = jest.fn();
  await renderAsync(
    <ServicesContext value={new AppPhone().hardware}>
      <InstantField label="Born" value={ELSEWHERE} onChange={onChange} />
    </ServicesContext>,
  );

  await pick(`Born ${part}`, text);

  expect(onChange).toHaveBeenCalledWith(moved);
});
