import { CONTENT_TYPES } from '@plumlet/core/api/media';
import { today } from '@plumlet/core/calendar/days';
import { isOverLimit } from '@plumlet/core/photos/pickedPhoto';
import { nounOf } from '@plumlet/core/photos/wording';
import { useState } from 'react';

import { useAccount } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { fileNameOf } from '../../services/media/MediaLibrary';
import type { Shot } from '../../services/photos/Shots';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ConfirmSheet } from '../ConfirmSheet';
import { ProblemNotice } from '../ProblemNotice';

interface Props {
  shot: Shot;
  hasRoom: boolean;
  onAdd: () => void;
}

/** Something from the camera that no memory has, until the parent adds or deletes it. */
export function WaitingShot({ shot, hasRoom, onAdd }: Props) {
  const { shots } = useAccount();
  const { sharing } = useServices();
  const [isDeleting, setDeleting] = useState(false);
  const noun = nounOf(shot).toLowerCase();
  const kind = shot.clip ? 'video' : 'photo';
  const saving = useAction(() =>
    sharing.share({
      uri: shot.uri,
      name: fileNameOf(`Plumlet ${today()}`, kind),
      contentType: CONTENT_TYPES[kind],
    }),
  );

  return (
    <Card tint="yellow">
      <AppText variant="strong">{`A ${noun} from the camera is waiting`}</AppText>
      <AppText>It isn’t in a memory, and the camera didn’t put it in your gallery.</AppText>
      <ProblemNotice problem={saving.problem} />
      {hasRoom && !isOverLimit(shot) && <Button tone="soft" label="Add it here" onPress={onAdd} />}
      <Button tone="soft" label="Save it to my phone" busy={saving.isBusy} onPress={saving.run} />
      <Button tone="quiet" label="Delete it" onPress={() => setDeleting(true)} />
      {isDeleting && (
        <ConfirmSheet
          title={`Delete this ${noun}?`}
          message="Unless you have saved it to your phone, this is the only copy."
          confirmLabel={`Delete the ${noun}`}
          onConfirm={() => shots.remove(shot)}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}
