import type { NavigationProp } from '@react-navigation/native';

import type { Routes } from '../../navigation/routes';
import type { Tint } from '../../styles/colors';
import type { IconName } from '../Icon';

/** A record as one line of the timeline. */
export interface EntrySummary {
  icon: IconName;
  tint: Tint;
  title: string;
  /** What the parent wrote beside it. */
  note?: string;
  /** Shown in place of the icon. */
  photoId?: string;
  special?: boolean;
  open: (navigation: Pick<NavigationProp<Routes>, 'navigate'>) => void;
}
