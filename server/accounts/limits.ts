import type { RateLimit } from '../http/rateLimits';

// A whole maternity ward can share one network address, so the limits on a network are wide. The
// tight ones count an email from one network, which a stranger elsewhere can't use up. The limits
// on an email alone stop guessing from many networks at once.
export const LIMITS = {
  signUpsByNetwork: { name: 'sign-up', tries: 2000, minutes: 10 },

  signInsByNetwork: { name: 'sign-in', tries: 1000, minutes: 10 },
  signInsByEmailAndNetwork: { name: 'sign-in-pair', tries: 10, minutes: 10 },
  signInsByEmail: { name: 'sign-in-email', tries: 100, minutes: 10 },

  resetsByNetwork: { name: 'reset', tries: 300, minutes: 10 },
  codesByEmailAndNetwork: { name: 'code-pair', tries: 3, minutes: 30 },
  codesByEmail: { name: 'code-email', tries: 10, minutes: 30 },

  confirmationsByEmail: { name: 'confirmation-email', tries: 10, minutes: 30 },
  emailCallsByUser: { name: 'account-email', tries: 30, minutes: 30 },

  passwordChecksByUser: { name: 'password-check', tries: 10, minutes: 10 },
} satisfies Record<string, RateLimit>;
