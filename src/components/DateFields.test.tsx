import { renderAsync, screen } from '@testing-library/react-native';

import { AppPhone, pick } from '../../e2e/support/AppPhone';
import { setRegion, UNITED_STATES } from '../../e2e/support/region';
import { FamilyProvider } from '../contexts/FamilyContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { InstantField } from './DateFields';

// Eucla, a village on a clock of its own, so that no machine running this shares it.
const ELSEWHERE = '2026-10-20T22:00:00+08:45';

const showField = (onChange = jest.fn()) =>
  renderAsync(
    <ServicesContext value={new AppPhone().hardware}>
      <FamilyProvider profile={{ settings: {} }}>
        <InstantField label="Born" value={ELSEWHERE} onChange={onChange} />
      </FamilyProvider>
    </ServicesContext>,
  );

it.each([
  ['time', '22:05', '2026-10-20T22:05:00+08:45'],
  ['date', '2026-10-19', '2026-10-19T22:00:00+08:45'],
])('stays on the clock where it happened when its %s is corrected', async (part, text, moved) => {
  const onChange = jest.fn();
  await showField(onChange);

  await pick(`Born ${part}`, text);

  expect(onChange).toHaveBeenCalledWith(moved, expect.any(String));
});

it('follows the region and the clock of an American phone', async () => {
  setRegion(UNITED_STATES);
  await showField();

  expect(screen.getByText('October 20, 2026')).toBeOnTheScreen();
  expect(screen.getByText('10:00 PM')).toBeOnTheScreen();
});
