import { whoCanRead, type PrivacyTopic } from '@plumlet/core/privacy/whoCanRead';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { PolicyButton } from '../../components/PolicyButton';
import { Row, type RowProps } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../contexts/ServicesContext';

const MARKS: Record<PrivacyTopic['id'], Pick<RowProps, 'icon' | 'tint'>> = {
  partner: { icon: 'people-outline', tint: 'violet' },
  phone: { icon: 'phone-portrait-outline' },
  server: { icon: 'server-outline', tint: 'yellow' },
  others: { icon: 'eye-off-outline', tint: 'pink' },
};

export function PrivacyScreen() {
  const { host } = new URL(useServices().apiUrl);
  return (
    <Screen bar={<TopBar title="Privacy" />}>
      <ScreenHeading eyebrow="In plain words" title="Who can read what" />
      {whoCanRead(host).map(({ id, title, paragraphs }) => (
        <Card key={id}>
          <Row title={title} {...MARKS[id]} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
      <PolicyButton />
    </Screen>
  );
}
