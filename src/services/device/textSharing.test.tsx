import { Platform, Share } from 'react-native';

import { isBehindSystemScreen } from './systemScreens';
import { textSharing } from './textSharing';

jest.useFakeTimers();

it('takes a dismissed share sheet for no failure', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(textSharing.share('Join our garden')).resolves.toBeUndefined();
});

it('rejects when the share sheet can’t open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('No activity'));

  await expect(textSharing.share('Join our garden')).rejects.toThrow('No activity');
});

describe('once the share sheet has been asked for', () => {
  beforeEach(async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await textSharing.share('Join our garden');
  });

  it('doesn’t take Android’s showing it for leaving the app', () => {
    expect(isBehindSystemScreen()).toBe(Platform.OS === 'android');
  });

  it('takes leaving some seconds later for what it is', () => {
    jest.advanceTimersByTime(3_000);

    expect(isBehindSystemScreen()).toBe(false);
  });
});
