export const DEMO_PASSWORD = 'plum blossom';

export const DEMO_PEOPLE = {
  sam: { displayName: 'Sam', email: 'sam@example.com', about: 'a first year with Juno' },
  robin: { displayName: 'Robin', email: 'robin@example.com', about: 'Sam’s partner' },
  alex: { displayName: 'Alex', email: 'alex@example.com', about: 'pregnant' },
  kim: { displayName: 'Kim', email: 'kim@example.com', about: 'trying' },
  maya: { displayName: 'Maya', email: 'maya@example.com', about: 'a toddler, and one on the way' },
  jo: { displayName: 'Jo', email: 'jo@example.com', about: 'twins' },
};

export type DemoPerson = (typeof DEMO_PEOPLE)[keyof typeof DEMO_PEOPLE];
