import { dayOf } from '@plumlet/core/calendar/days';
import { readableName } from '@plumlet/core/export/names';
import { photosOf } from '@plumlet/core/records/memory';
import { PICTURE, pictureLines, pictureText } from '@plumlet/core/share/memoryPicture';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, type View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Loaded } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useFamily } from '../../contexts/FamilyContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useAddedLines } from '../../hooks/useAddedLines';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { memoryOf, type Story } from '../../services/journal/stories';
import { readPicturePhotos } from '../../services/share/picturePhotos';
import { shadows, type Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { NotFound } from '../memories/NotFound';
import { useStory } from '../memories/useStory';
import { FitToWidth } from './FitToWidth';
import { MemoryPicture } from './MemoryPicture';
import { MissingPhotosNotice } from './MissingPhotosNotice';
import { points } from './pictureScale';

const bar = <TopBar title="Share as a picture" />;

export function ShareMemoryScreen({ route }: ScreenProps<'ShareMemory'>) {
  const query = useStory(route.params.id);
  const story = query.data;
  if (story === undefined) {
    return (
      <Screen bar={bar}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (!story || memoryOf(story).deletedAt) return <NotFound what="Memory" />;
  return <PicturePreview story={story} />;
}

function PicturePreview({ story }: { story: Story }) {
  const styles = useStyles(themedStyles);
  const { family } = useFamily();
  const { snapshots } = useServices();
  const width = useWindowDimensions().width - 2 * space.gutter;
  const picture = useRef<View>(null);
  const [readyIds, setReadyIds] = useState<string[]>([]);
  const [isAsking, setAsking] = useState(false);

  const memory = memoryOf(story);
  const files = useStoreQuery({
    key: ['picturePhotos', photosOf(memory)],
    topics: [],
    read: ({ media }) => readPicturePhotos(media, photosOf(memory)),
  });
  const photoCount = files.data?.photos.length ?? 0;
  const text = useMemo(() => pictureText(memory.text, photoCount), [memory.text, photoCount]);
  const { data: added } = useAddedLines(story.id);
  const addedLines = pictureLines(added ?? [], family?.members ?? []);
  const isCut = text.isCut || addedLines.some((lines) => lines.isCut);

  async function sharePicture() {
    const name = readableName(dayOf(memory.occurredAt), memory.title);
    if (picture.current) await snapshots.share(picture.current, `${name}.jpg`);
  }
  const share = useAction(sharePicture);

  const footer = (
    <>
      <ProblemNotice problem={share.problem} />
      <Button
        icon="share-outline"
        label="Share the picture"
        busy={share.isBusy}
        disabled={!added || !files.data?.photos.every(({ id }) => readyIds.includes(id))}
        onPress={memory.private ? () => setAsking(true) : share.run}
      />
    </>
  );

  return (
    <Screen bar={bar} footer={footer}>
      <Loaded query={files}>
        {({ photos, missing }) => (
          <>
            <MissingPhotosNotice missing={missing} onRetry={files.refetch} />
            {isCut && <Notice>One picture holds only the beginning of these words.</Notice>}
            <FitToWidth width={width} contentWidth={points(PICTURE.width)} style={styles.print}>
              <MemoryPicture
                ref={picture}
                memory={memory}
                authorId={story.kind === 'memory' ? story.authorId : null}
                photos={photos}
                text={text}
                addedLines={addedLines}
                onPhotoReady={(id) => setReadyIds((ids) => [...ids, id])}
              />
            </FitToWidth>
          </>
        )}
      </Loaded>
      {isAsking && (
        <ConfirmSheet
          title="Share a private memory?"
          message="Whoever gets the picture can keep it and pass it on. In your journal, the memory stays private."
          confirmLabel="Share it"
          onConfirm={sharePicture}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({ print: { boxShadow: shadows(colors).book } });
