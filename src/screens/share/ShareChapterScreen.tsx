import { BOOK_KINDS } from '@plumlet/core/book/bookInput';
import type { Page } from '@plumlet/core/book/types';
import { countOf } from '@plumlet/core/calendar/wording';
import { readableName } from '@plumlet/core/export/names';
import type { Chapter } from '@plumlet/core/family/chapters';
import { nameIn } from '@plumlet/core/family/labels';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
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
import { Cancelled, MAX_PDF_MEGABYTES, printableHtml } from '../../services/book/printableHtml';
import { readChapterPages } from '../../services/share/chapterPdf';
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
  const pages = query.data?.pages ?? [];

  return (
    <Screen
      bar={<TopBar title="Share this chapter" />}
      scrolls={false}
      footer={pages.length > 0 && <SharePdfButton chapter={chapter} pages={pages} />}
    >
      <Loaded query={query}>
        {({ missing }) => (
          <AppList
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

function SharePdfButton({ chapter, pages }: { chapter: Chapter; pages: Page[] }) {
  const account = useAccount();
  const { printer } = useServices();
  const name = readableName(nameIn(useJournal(), chapter), chapter.label);
  const [progress, setProgress] = useState(0);
  const share = useAbortableAction(async (signal) => {
    setProgress(0);
    const html = await printableHtml(account, printer, pages, { signal, onProgress: setProgress });
    await printer.share(html, `${name}.pdf`, signal);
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
    head: { gap: space.md, paddingVertical: space.lg },
    page: { marginBottom: space.lg, boxShadow: shadows(colors).book },
  });
