import type { Build } from '@plumlet/core/api/book';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useAbortableAction } from '../../../hooks/useAbortableAction';
import { useOnMount } from '../../../hooks/useOnMount';
import { failedWith } from '../../../services/api/ApiFailure';
import {
  hasExpired,
  makePressFiles,
  NeedsAnotherLook,
  type PressStep,
  type Previewed,
} from '../../../services/book/pressFiles';
import { Progress } from '../Progress';

const STEP_NAMES: Record<PressStep['name'], string> = {
  syncing: 'Checking your pages…',
  uploading: 'Sending your photos…',
  building: 'Making your book…',
  reconnecting: 'Waiting to hear from Plumlet…',
};

const needsAnotherLook = (error: unknown): error is Error =>
  error instanceof NeedsAnotherLook || failedWith(error, 'lapsed');

/** Gives a build that the server has now, making it again if need be. Null if the signal aborted. */
export type GetBuild = (signal: AbortSignal) => Promise<Build | null>;

export interface BookBuildProps {
  previewed: Previewed;
  onLookAgain: () => void;
  children: (getBuild: GetBuild) => ReactNode;
}

/** Makes the press files while it is mounted, and shows its children once they are ready. */
export function BookBuild({ previewed, onLookAgain, children }: BookBuildProps) {
  const account = useAccount();
  const [step, onStep] = useState<PressStep>({ name: 'syncing', progress: 0 });
  const [build, setBuild] = useState<Build | null>(null);
  const [isRemaking, setRemaking] = useState(false);
  const [obstacle, setObstacle] = useState<Error | null>(null);

  async function getBuild(signal: AbortSignal) {
    try {
      if (build && !(await hasExpired(account, build))) return build;
      setRemaking(build !== null);
      const made = await makePressFiles(account, previewed, { onStep, signal });
      setBuild(made);
      return made;
    } catch (error) {
      if (needsAnotherLook(error)) setObstacle(error);
      throw error;
    } finally {
      setRemaking(false);
    }
  }

  const { run, problem } = useAbortableAction(getBuild);
  useOnMount(run);

  if (obstacle) {
    return (
      <>
        <Notice tint="yellow" icon="sparkles-outline">
          {obstacle.message}
        </Notice>
        <Button label="Look again" onPress={onLookAgain} />
      </>
    );
  }
  if (problem) {
    return (
      <>
        <ProblemNotice problem={problem} />
        <Button label="Try again" onPress={run} />
      </>
    );
  }

  return (
    <>
      {(!build || isRemaking) && (
        <>
          <Progress name={STEP_NAMES[step.name]} progress={step.progress} />
          <AppText color="secondaryInk">
            {isRemaking
              ? 'The files are kept for an hour, so we’re making them again.'
              : 'A long book takes a minute or two. You can close this and come back to it.'}
          </AppText>
        </>
      )}
      {build && children(getBuild)}
    </>
  );
}
