import { useAnnouncement } from '../hooks/useAnnouncement';
import { Notice } from './Notice';

/** Why a save or a call failed. Shows nothing while there is no problem. */
export function ProblemNotice({ problem }: { problem: string | null | undefined }) {
  useAnnouncement(problem);

  if (!problem) return null;
  return (
    <Notice tint="pink" icon="alert-circle-outline">
      {problem}
    </Notice>
  );
}
