import { whoCanRead } from '@plumlet/core/privacy/whoCanRead';
import { DAYS_KEPT_AFTER_DELETION } from '@plumlet/core/records/memory';

import type { Settings } from '../settings';
import type { Page, Section } from './plainPage';

const hostOf = ({ publicUrl }: Settings) => new URL(publicUrl).host;

const contactOf = ({ operatorContact, mailFrom }: Settings) => operatorContact ?? mailFrom;

function operatorSection(settings: Settings): Section {
  const operator = settings.operatorName ?? `whoever runs ${hostOf(settings)}`;
  return {
    title: 'Who keeps your journal',
    paragraphs: [
      `Plumlet is a private family journal. This server, and the data on it, is looked after by ${operator}.`,
      `For any question or request about your data, contact ${contactOf(settings)}`,
    ],
  };
}

const COLLECTED: Section = {
  title: 'What is collected, and why',
  paragraphs: [
    'Your name, email address and a hash of your password, to sign you in. A random key for each of your phones, so that it is known again. Your time zone, so that notifications come by day.',
    'What you put in your journal: words, photos, clips, voice notes, your children’s names and dates, cycle, pregnancy and baby logs, and your book orders. It is used only to back your journal up, share it with your partner and make your book.',
    'Your network address is counted, as a digest, to slow down guessing and abuse. The server’s logs hold no journal text, email address or network address.',
  ],
};

const SUPPLIERS: Section = {
  title: 'Who else handles it',
  paragraphs: [
    'Where a hosting company holds this server, its files or its backups, your data is stored with that company. The mail service that sends your codes sees your email address.',
    'The checkout for a book is the print shop’s own website, under its own privacy policy. The shop takes your payment and delivery address itself, and Plumlet never sees them.',
  ],
};

const HEALTH: Section = {
  title: 'Apple Health and Health Connect',
  paragraphs: [
    'If you switch the import on, Plumlet reads your periods, cervical mucus, ovulation tests and basal temperatures, and copies them into your cycle log. It never writes to the health store.',
    'Those days are stored on the server like the rest of your cycle log. Your partner can’t see them. They are never sold, used for advertising or passed on.',
    'You can switch the import off in Settings at any time. The days that were copied stay until you delete them or your account.',
  ],
};

const CHOICES: Section = {
  title: 'Your choices',
  paragraphs: [
    'Your journal is kept until you delete it. In the app you can correct or delete what you wrote, take a copy of everything with Export all, and delete your account.',
    `A deleted memory stays in your Recently deleted for ${DAYS_KEPT_AFTER_DELETION} days, unless you delete it for good.`,
  ],
};

export const privacyPage = (settings: Settings): Page => ({
  title: 'Privacy policy',
  sections: [
    operatorSection(settings),
    COLLECTED,
    ...whoCanRead(hostOf(settings)),
    SUPPLIERS,
    HEALTH,
    CHOICES,
  ],
  seeAlso: { label: 'How to delete your account', href: 'delete-account' },
});

export const deletionPage = (settings: Settings): Page => ({
  title: 'Delete your account',
  sections: [
    {
      title: 'In the app',
      paragraphs: [
        'Open Plumlet on any phone and sign in. Choose Settings, then Delete account, and enter your password. If you have forgotten it, ask for an emailed code.',
        'It happens at once and can’t be undone, so use Export all first if you want a copy.',
      ],
    },
    {
      title: 'Without the app',
      paragraphs: [
        `Ask for it by contacting ${contactOf(settings)}`,
        'Give the account’s email address. You will be asked to show that it is yours.',
      ],
    },
    {
      title: 'What is deleted',
      paragraphs: [
        'Your name and email address, your memories, photos, clips, voice notes and private logs, and your book files and orders. Codes in books that you printed stop playing. Each of your phones removes its copy when it next connects.',
        'If you started the garden, it goes too, with its logs and birth story.',
      ],
    },
    {
      title: 'What stays',
      paragraphs: [
        'A partner keeps what they wrote and logged, and any export, book or picture that they made. What you added to the logs or birth story of someone else’s garden stays there, without your name.',
        'So that a restored backup can’t undo the deletion, the server keeps a list of past changes to accounts, sharing and orders. It holds random ids, dates and digests, and none of your words or pictures. A digest doesn’t spell out your email address, but could confirm a guess at it.',
        'Copies in the server’s backups last until those are replaced. A print shop keeps its own record of an order, and the pages that it was sent.',
      ],
    },
    operatorSection(settings),
  ],
  seeAlso: { label: 'Privacy policy', href: 'privacy' },
});
