import { Share } from 'react-native';

import { textSharing } from './textSharing';

it('takes a dismissed share sheet for no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(textSharing.share('Join our garden')).resolves.toBeUndefined();
});

it('rejects when the share sheet can’t open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(textSharing.share('Join our garden')).rejects.toThrow('No activity');
});
