import { act, renderAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { RecyclingList } from './RecyclingList';

const listOf = (data) => (
  <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function layoutHandlerOf(text) {
  let row = screen.getByText(text);
  while (!row.props.onLayout) row = row.parent;
  return row.props.onLayout;
}

it('ignores a size that arrives after its row has gone', async () => {
  await renderAsync(listOf(['bath', 'bathtime', 'bathrobe']));
  const report = layoutHandlerOf('bathrobe');
  await screen.rerenderAsync(listOf(['bathtime']));

  const reportLate = () => act(() => void report({ nativeEvent: { layout: { height: 80 } } }));

  expect(reportLate).not.toThrow();
});
