import { dayOf } from '@plumlet/core/calendar/days';
import { fullDate } from '@plumlet/core/calendar/wording';
import { photosOf } from '@plumlet/core/records/memory';

import { Loaded } from '../../components/Loaded';
import { PageHeading } from '../../components/PageHeading';
import { PhotoView } from '../../components/PhotoView';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useRecord } from '../../hooks/useRecord';
import type { ScreenProps } from '../../navigation/routes';

export function MemoryScreen({ route }: ScreenProps<'Memory'>) {
  return (
    <Screen bar={<TopBar title="Memory" />}>
      <Loaded query={useRecord('memory', route.params.id)}>
        {(memory) =>
          memory && (
            <>
              <PageHeading
                eyebrow={fullDate(dayOf(memory.data.occurredAt))}
                title={memory.data.title}
              >
                {memory.data.text}
              </PageHeading>
              {photosOf(memory.data).map(({ id, width, height }) => (
                <PhotoView key={id} id={id} full style={{ aspectRatio: width / height }} />
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
