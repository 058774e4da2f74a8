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

const needsAnotherLook = (error: Error) =>
  error instanceof NeedsAnotherLook || failedWith(error, 'lapsed');

export interface BookBuildProps {
  previewed: Previewed;
  onLookAgain: () => void;
  children: (build: Build, checkStillReady: () => Promise<void>) => ReactNode;
}

/** Makes the press files while it is mounted, and shows its children once they are ready. */
export function BookBuild({ previewed, onLookAgain, children }: BookBuildProps) {
  const account = useAccount();
  const [step, onStep] = useState<PressStep>({ name: 'syncing', progress: 0 });
  const {
    run,
    result: build,
    error,
    problem,
  } = useAbortableAction((signal) => makePressFiles(account, previewed, { onStep, signal }));
  useOnMount(run);
  const [lapse, setLapse] = useState<Error | null>(null);

  // Files can lapse or expire while they are on offer, and a download can't say which.
  async function checkStillReady({ id }: Build) {
    await account.api.get(`/book/builds/${id}`).catch((failure: Error) => {
      if (failedWith(failure, 'lapsed')) setLapse(failure);
      if (failedWith(failure, 'not_found')) run();
      throw failure;
    });
  }

  const obstacle = lapse ?? error;
  if (obstacle && needsAnotherLook(obstacle)) {
    return (
      <>
        <Notice tint="yellow" icon="sparkles-outline">
          {obstacle.message}
        </Notice>
        <Button label="Look again" onPress={onLookAgain} />
      </>
    );
  }
  if (build) return children(build, () => checkStillReady(build));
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
      <Progress name={STEP_NAMES[step.name]} progress={step.progress} />
      <AppText color="secondaryInk">
        A long book takes a minute or two. You can close this and come back to it.
      </AppText>
    </>
  );
}
