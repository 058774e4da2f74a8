/** The path of the privacy policy on the server. Android's plugin for Health Connect has it too. */
export const POLICY_PATH = '/privacy';

export interface PrivacyTopic {
  id: 'partner' | 'phone' | 'server' | 'others';
  title: string;
  paragraphs: string[];
}

/** What the app and the server's policy both say. docs/privacy.md has the facts behind it. */
export const whoCanRead = (server: string): PrivacyTopic[] => [
  {
    id: 'partner',
    title: 'Your partner',
    paragraphs: [
      'A partner sees the garden, shared memories, the birth story, kicks, contractions and the baby’s logs.',
      'They never see your cycle, your own weight, your drafts or anything that you mark private.',
      'A memory that you turn private leaves their phone when it next connects. An export, a book or a picture that they made earlier still has it.',
    ],
  },
  {
    id: 'phone',
    title: 'On your phone',
    paragraphs: [
      'Your words and logs are encrypted, with a key that never leaves the phone. Photos, clips and voice notes are in a folder that other apps can’t open.',
      'None of it goes into an iCloud or Google backup. It stays on the phone when you sign out, and goes when you delete your account or the app.',
    ],
  },
  {
    id: 'server',
    title: 'On the server',
    paragraphs: [
      `Everything that you save is also kept at ${server}, with your name, email address and time zone. So are the cycle days that you import from Apple Health or Health Connect. That is how it all reaches a new phone. Photos and clips go without their location.`,
      'It isn’t end-to-end encrypted. Whoever runs that server could read all of it, private items and your cycle included.',
      'Deleting your account removes your data from the server. What you added to the logs or birth story of someone else’s garden stays there, without your name. Copies in the server’s backups last until those are replaced.',
    ],
  },
  {
    id: 'others',
    title: 'Anyone else',
    paragraphs: [
      'Plumlet has no ads, trackers or analytics, and your data is never sold. Notifications show nothing that you wrote.',
      'Once you have confirmed your email address, whoever can read that mailbox can choose a new password. Until then, they would also need one of your phones.',
      'If you order a book, the print shop gets its pages. Anyone who holds the book can play the voice notes and clips whose codes are in it, and see their titles and dates, until you switch those off.',
    ],
  },
];
