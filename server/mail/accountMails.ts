import { EMAIL_CODE_HOURS } from '@plumlet/core/api/account';
import { RESET_CODE_MINUTES } from '@plumlet/core/api/passwords';

// A mail may reach a stranger, so it names nobody.

export const resetMail = (code: string) => ({
  subject: 'Your Plumlet code',
  text: [
    'Here is your code for choosing a new Plumlet password:',
    code,
    `Type it into the app within ${RESET_CODE_MINUTES} minutes, and keep it to yourself.`,
    'If you did not ask for it, there is nothing to do.',
  ].join('\n\n'),
});

export const confirmationMail = (code: string) => ({
  subject: 'Confirm your address for Plumlet',
  text: [
    'Here is your code for confirming this address in Plumlet:',
    code,
    `Type it into the app within ${EMAIL_CODE_HOURS} hours, and keep it to yourself.`,
    'If the app does not ask for it, update Plumlet and look in Settings.',
    'If you did not give Plumlet this address, there is nothing to do.',
  ].join('\n\n'),
});

export const noResetMail = {
  subject: 'About your Plumlet password',
  text: [
    'We could not send a code, because this address was never confirmed.',
    'Update Plumlet on a phone that you have signed in on, and ask there.',
    'If you no longer have such a phone, reply to this email for help.',
    'If you did not ask for a code, there is nothing to do.',
  ].join('\n\n'),
};
