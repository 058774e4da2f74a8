import { aMemory, FIRST_JOURNAL } from '@plumlet/core/test/builders';
import { NavigationContext } from '@react-navigation/native';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AppPhone } from '../../e2e/support/AppPhone';
import { AccountProvider } from '../contexts/AccountContext';
import { ServicesContext } from '../contexts/ServicesContext';
import { readTimeline } from '../services/journal/timeline';
import { useInfiniteRecords } from './useInfiniteRecords';

const inFocus = { isFocused: () => true, addListener: () => () => {} };

const oneAtFirst = {
  key: ['memories'],
  topics: ['memory'],
  firstBatchSize: 1,
  read: ({ database }, page) => readTimeline(database, FIRST_JOURNAL, page),
};

it('reads on even when a save lands while the next page is being read', async () => {
  const phone = await new AppPhone().startGarden();
  await phone.save('memory', aMemory());
  const wrapper = ({ children }) => (
    <ServicesContext value={phone.hardware}>
      <NavigationContext value={inFocus}>
        <AccountProvider account={phone.account}>{children}</AccountProvider>
      </NavigationContext>
    </ServicesContext>
  );
  const { result } = renderHook(() => useInfiniteRecords(oneAtFirst), { wrapper });
  await waitFor(() => expect(result.current.data).toHaveLength(1));

  await act(async () => {
    const saving = phone.save('memory', aMemory());
    result.current.readMore();
    await saving;
  });

  await waitFor(() => expect(result.current.data).toHaveLength(2));
});
