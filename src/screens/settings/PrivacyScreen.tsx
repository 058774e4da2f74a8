import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Row, type RowProps } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScreenHeading } from '../../components/ScreenHeading';
import { TopBar } from '../../components/TopBar';
import { useServices } from '../../contexts/ServicesContext';

const topicsFor = (server: string): (RowProps & { paragraphs: string[] })[] => [
  {
    icon: 'people-outline',
    tint: 'violet',
    title: 'Your partner',
    paragraphs: [
      'A partner sees the garden, shared memories, the birth story, kicks, contractions and the baby’s logs.',
      'They never see your cycle, your own weight, your drafts or anything that you mark private.',
      'A memory that you turn private leaves their phone when it next connects. An export, a book or a picture that they made earlier still has it.',
    ],
  },
  {
    icon: 'phone-portrait-outline',
    title: 'On this phone',
    paragraphs: [
      'Your words and logs are encrypted, with a key that never leaves this phone. Photos and voice notes are in a folder that other apps can’t open.',
      'None of it goes into an iCloud or Google backup. It stays here when you sign out, and goes when you delete your account or the app.',
    ],
  },
  {
    icon: 'server-outline',
    tint: 'yellow',
    title: 'On the server',
    paragraphs: [
      `Everything that you save is also kept at ${server}, with your name, email address and time zone. That is how it reaches a new phone. Photos go without their location.`,
      'It isn’t end-to-end encrypted. Whoever runs that server could read all of it, private items and your cycle included.',
      'Deleting your account removes your data from the server. What you added to the logs or birth story of someone else’s garden stays there, without your name. Copies in the server’s backups last until those are replaced.',
    ],
  },
  {
    icon: 'eye-off-outline',
    tint: 'pink',
    title: 'Anyone else',
    paragraphs: [
      'Plumlet has no ads, trackers or analytics, and your data is never sold. Notifications show nothing that you wrote.',
      'Once you have confirmed your email address, whoever can read that mailbox can choose a new password. Until then, they would also need one of your phones.',
      'If you order a book, the print shop gets its pages. Anyone who holds the book can play the voice notes whose codes are in it, until you switch those off.',
    ],
  },
];

export function PrivacyScreen() {
  const { host } = new URL(useServices().apiUrl);
  return (
    <Screen bar={<TopBar title="Privacy" />}>
      <ScreenHeading eyebrow="In plain words" title="Who can read what" />
      {topicsFor(host).map(({ paragraphs, ...row }) => (
        <Card key={row.title}>
          <Row {...row} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </Screen>
  );
}
