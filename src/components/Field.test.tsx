import { renderAsync } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { Field } from './Field';

it('has a screen reader say its error', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

  await renderAsync(<Field label="Weight" error="Enter a weight" />);

  expect(announce).toHaveBeenCalledWith('Enter a weight');
});
