import type { ComponentProps } from 'react';

import { Notice } from './Notice';

interface Props extends Pick<ComponentProps<typeof Notice>, 'action'> {
  /** Null unless the form opened on a draft. */
  resumed: { isOutdated: boolean } | null;
}

/** Says that a draft is back, and whether its record has changed in the meantime. */
export function DraftNotice({ resumed, action }: Props) {
  if (!resumed) return null;
  return resumed.isOutdated ? (
    <Notice tint="yellow" icon="sync-outline">
      This has changed since you began your draft. Your own changes are back, and the rest is up to
      date.
    </Notice>
  ) : (
    <Notice icon="bookmark-outline" action={action}>
      Your draft is back, as you left it.
    </Notice>
  );
}
