import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Notice } from './Notice';

/** Why a save or a call failed. Shows nothing while there is no problem. */
export function ProblemNotice({ problem }: { problem: string | null | undefined }) {
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  if (!problem) return null;
  return (
    <Notice tint="pink" icon="alert-circle-outline">
      {problem}
    </Notice>
  );
}
