import type { Build } from '@plumlet/core/api/book';
import { useState, type ReactNode } from 'react';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useAbortableAction } from '../../../hooks/useAbortableAction';
import { useOnMount } from '../../../hooks/useOnMount';
import { failedAs, failedWith } from '../../../services/api/ApiFailure';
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

export interface ReadyBuild {
  build: Build;
  /** To be told of a failure to download or order it. */
  onFailure: (error: unknown) => Promise<void>;
}

export interface BookBuildProps {
  previewed: Previewed;
  onLookAgain: () => void;
  children: (ready: ReadyBuild) => ReactNode;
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
  const [hasExpired, setExpired] = useState(false);

  // Files can lapse or expire while they are on offer, and a download can't say which.
  async function findOutWhy({ id }: Build, failure: unknown) {
    if (!failedAs(failure, 'refused')) return;
    await account.api.get(`/book/builds/${id}`).catch((cause: Error) => {
      if (failedWith(cause, 'lapsed')) setLapse(cause);
      if (failedWith(cause, 'not_found')) {
        setExpired(true);
        run();
      }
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
  if (build) return children({ build, onFailure: (failure) => findOutWhy(build, failure) });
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
        {hasExpired
          ? 'The files are kept for an hour, so we’re making them again.'
          : 'A long book takes a minute or two. You can close this and come back to it.'}
      </AppText>
    </>
  );
}
