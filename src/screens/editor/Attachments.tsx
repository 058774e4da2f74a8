import { originalIdOf } from '@plumlet/core/records/memory';
import { withPhotoDates, withPhotos } from '@plumlet/core/writing/memoryValues';

import { PhotosField } from '../../components/photos/PhotosField';
import type { MemoryForm } from './useMemoryForm';
import { VoiceField } from './VoiceField';

/** The photos and the recording. Once added, each stays in view whatever the memory's type. */
export function Attachments({ form }: { form: MemoryForm }) {
  const { journal } = form;
  const { type, photos, recording } = form.values;
  return (
    <>
      {(type === 'voice' || recording) && <VoiceField form={form} />}
      {(type === 'photo' || photos.length > 0) && (
        <PhotosField
          value={photos}
          onChange={(changed) => form.change((values) => withPhotos(values, journal, changed))}
          onAdded={(photo, { dates }) =>
            form.change((values) => withPhotoDates(values, journal, originalIdOf(photo), dates))
          }
          waitFor={form.waitFor}
        />
      )}
    </>
  );
}
