import { POLICY_PATH } from '@plumlet/core/privacy/whoCanRead';

import { useServices } from '../contexts/ServicesContext';
import { useAction } from '../hooks/useAction';
import { Problem } from '../services/problemText';
import { Button } from './Button';
import { ProblemNotice } from './ProblemNotice';

/** Opens the privacy policy of this app's server in the browser. */
export function PolicyButton() {
  const { apiUrl, openUrl } = useServices();
  const url = apiUrl.replace(/\/$/, '') + POLICY_PATH;
  const opening = useAction(() =>
    openUrl(url).catch(() => {
      throw new Problem(`No browser would open. The policy is at ${url}`);
    }),
  );
  return (
    <>
      <Button tone="quiet" icon="open-outline" label="Privacy policy" onPress={opening.run} />
      <ProblemNotice problem={opening.problem} />
    </>
  );
}
