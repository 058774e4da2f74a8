import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row, type RowProps } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useAppLock } from '../../contexts/AppLockContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';
import type { SharedFile } from '../../services/device/sharing';
import type { ExportFiles } from '../../services/export/exportAll';
import { ExportProgressCard } from './ExportProgressCard';
import { useExport } from './useExport';

export function ExportScreen() {
  const { sharing } = useServices();
  const lock = useAppLock();
  // The share sheet takes one file at a time, and would open on top of the lock screen.
  const share = useAction(async (...files: SharedFile[]) => {
    for (const file of files) {
      if (lock.state.get() !== 'locked') await sharing.share(file);
    }
  });
  const exporting = useExport(({ fromServer, fromPhone }) => {
    if (fromServer) share.run(fromServer, ...fromPhone);
  });
  const files = exporting.result;

  function footer() {
    if (exporting.isBusy)
      return <ExportProgressCard progress={exporting.progress} onCancel={exporting.abort} />;
    if (!files)
      return <Button label="Export all" icon="download-outline" onPress={exporting.run} />;
    const { fromServer, fromPhone } = files;
    if (!fromServer) return <Button label="Try again" onPress={exporting.run} />;
    return (
      <Button
        label="Save or share"
        icon="share-outline"
        onPress={() => share.run(fromServer, ...fromPhone)}
      />
    );
  }

  return (
    <Screen bar={<TopBar title="Export" />} footer={footer()}>
      <ProblemNotice problem={files ? share.problem : exporting.problem} />
      {files ? <Outcome files={files} onShare={share.run} /> : <Contents />}
      {!files && !exporting.isBusy && (
        <Notice tint="violet" icon="lock-open-outline">
          An export holds your private items too, and has no password. Keep it somewhere you trust.
        </Notice>
      )}
    </Screen>
  );
}

function Contents() {
  return (
    <>
      <ScreenHeading eyebrow="Yours to keep" title="A copy of everything" />
      <Card padding="rows">
        <Row
          icon="book-outline"
          tint="violet"
          title="A journal to read"
          detail="Chapter by chapter, in any browser, without Plumlet"
        />
        <Row
          icon="images-outline"
          tint="pink"
          title="Photos, clips and voice notes"
          detail="In full, named by day and title"
        />
        <Row
          icon="code-slash-outline"
          title="Every entry and log"
          detail="As JSON, for other programs"
        />
      </Card>
    </>
  );
}

function Outcome({ files, onShare }: { files: ExportFiles; onShare: (file: SharedFile) => void }) {
  const { fromServer, fromPhone } = files;
  const rowFor = (file: SharedFile, row: RowProps) => (
    <Card key={file.name} padding="rows">
      <Row
        {...row}
        detail={file.name}
        trailing={<Icon name="share-outline" color="action" />}
        onPress={() => onShare(file)}
      />
    </Card>
  );

  return (
    <>
      {fromServer ? (
        <>
          <ScreenHeading eyebrow="Yours to keep" title="Your export is ready">
            To read it, unzip it on a computer and open index.html.
          </ScreenHeading>
          {rowFor(fromServer, { title: 'Your journal', icon: 'book-outline', tint: 'violet' })}
        </>
      ) : (
        <>
          <ScreenHeading eyebrow="Yours to keep" title="Not this time" />
          <ProblemNotice problem={files.problem} />
        </>
      )}
      {fromPhone.length > 0 && (
        <Notice tint="yellow">
          Drafts, and anything not backed up yet, come in a zip of their own. Save that too.
        </Notice>
      )}
      {fromPhone.map((file) =>
        rowFor(file, {
          title: 'Only on this phone',
          icon: 'phone-portrait-outline',
          tint: 'yellow',
        }),
      )}
    </>
  );
}
