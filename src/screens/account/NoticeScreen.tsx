import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ProblemNotice } from '../../components/ProblemNotice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../contexts/AccountContext';
import { useAction } from '../../hooks/useAction';

export function NoticeScreen() {
  const { records } = useAccount();
  const accept = useAction(() => records.update('settings', 'settings', { hasReadNotice: true }));

  return (
    <Screen
      bar={<TopBar title="Plumlet" left={null} />}
      footer={<Button label="I understand" busy={accept.isBusy} onPress={accept.run} />}
    >
      <ScreenHeading eyebrow="Before you begin" title="A journal, not a clinic" />
      <Card>
        <Row
          icon="heart-outline"
          tint="pink"
          title="This is not medical advice"
          detail="Nothing in Plumlet is a diagnosis or a treatment. If anything worries you, call your midwife or doctor."
        />
        <Row
          icon="calendar-outline"
          tint="yellow"
          title="This is not birth control"
          detail="The fertile window is only an estimate from your own notes."
        />
        <Row
          icon="leaf-outline"
          title="Nothing here measures you"
          detail="Write when you like. Your garden grows either way."
        />
      </Card>
      <ProblemNotice problem={accept.problem} />
    </Screen>
  );
}
