import { BOOK_KINDS } from '@plumlet/core/book/bookInput';
import type { Page } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import { readableName } from '@plumlet/core/export/names';
import type { Chapter } from '@plumlet/core/family/chapters';
import { nameIn } from '@plumlet/core/family/labels';
import { pdfParts } from '@plumlet/core/share/pdfParts';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ChipStrip } from '../../components/ChipStrip';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAbortableAction } from '../../hooks/useAbortableAction';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { Cancelled } from '../../services/book/printableHtml';
import { MAX_PDF_MEGABYTES } from '../../services/device/pdfSize';
import { readChapterPages } from '../../services/share/chapterPdf';
import { sharePdf } from '../../services/share/sharePdf';
import { shadows, type Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { space } from '../../styles/tokens';
import { PagePicture, pageLabel } from '../book/PagePicture';
import { Progress } from '../book/Progress';
import { NotFound } from '../memories/NotFound';
import { MissingPhotosNotice } from './MissingPhotosNotice';

export function ShareChapterScreen({ route }: ScreenProps<'ShareChapter'>) {
  const chapter = useJournal().chapters.find(({ id }) => id === route.params.id);
  return chapter ? <ChapterPreview chapter={chapter} /> : <NotFound what="Chapter" />;
}

function ChapterPreview({ chapter }: { chapter: Chapter }) {
  const styles = useStyles(themedStyles);
  const journal = useJournal();
  const { style: dateStyle } = useFamily().dateWords;
  const width = useWindowDimensions().width - 2 * space.gutter;
  const query = useStoreQuery({
    key: ['chapterPages', journal, chapter, dateStyle],
    topics: BOOK_KINDS,
    keepsPrevious: true,
    read: (account) => readChapterPages(account, journal, chapter, dateStyle),
  });
  const parts = pdfParts(query.data?.pages ?? []);
  const [chosenIndex, setChosenIndex] = useState(0);
  // A sync may leave fewer parts than there were.
  const partIndex = Math.min(chosenIndex, parts.length - 1);
  const pages = parts[partIndex] ?? [];
  const partName = (index: number) =>
    parts.length > 1 ? `Part ${index + 1} of ${parts.length}` : '';
  const name = `${readableName(nameIn(journal, chapter), chapter.label, partName(partIndex))}.pdf`;

  return (
    <Screen
      bar={<TopBar title="Share this chapter" />}
      scrolls={false}
      footer={pages.length > 0 && <SharePdfButton key={partIndex} name={name} pages={pages} />}
    >
      {parts.length > 1 && (
        <View style={styles.parts}>
          <ChipStrip>
            {parts.map((_, index) => (
              <Chip
                key={index}
                label={partName(index)}
                selected={index === partIndex}
                onPress={() => setChosenIndex(index)}
              />
            ))}
          </ChipStrip>
        </View>
      )}
      <Loaded query={query}>
        {({ missing }) => (
          <AppList
            key={partIndex}
            data={pages}
            keyExtractor={({ number }) => String(number)}
            ListHeaderComponent={
              <View style={styles.head}>
                <AppText color="secondaryInk" align="center">
                  Private memories stay out, and so does anything you left out of your book.
                </AppText>
                <MissingPhotosNotice missing={missing} onRetry={query.refetch} />
              </View>
            }
            ListEmptyComponent={
              <EmptyState icon="book-outline" message="This chapter has no pages to send yet." />
            }
            renderItem={({ item: page }) => (
              <View accessible role="img" aria-label={pageLabel(page)} style={styles.page}>
                <PagePicture canvas={page} width={width} />
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function SharePdfButton({ name, pages }: { name: string; pages: Page[] }) {
  const account = useAccount();
  const { printer } = useServices();
  const [progress, setProgress] = useState(0);
  const share = useAbortableAction(async (signal) => {
    setProgress(0);
    await sharePdf(account, printer, { pages, name }, { signal, onProgress: setProgress });
  });

  if (share.isBusy) {
    return (
      <>
        <Progress name="Making the PDF" progress={progress} />
        <Button tone="quiet" label="Cancel" onPress={share.abort} />
      </>
    );
  }
  return (
    <>
      {!(share.error instanceof Cancelled) && <ProblemNotice problem={share.problem} />}
      <AppText variant="caption" align="center">
        {countOf(pages.length, 'page')} · under {MAX_PDF_MEGABYTES} MB
      </AppText>
      <Button icon="share-outline" label="Share the PDF" onPress={share.run} />
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    parts: { paddingTop: space.sm },
    head: { gap: space.md, paddingVertical: space.lg },
    page: { marginBottom: space.lg, boxShadow: shadows(colors).book },
  });
