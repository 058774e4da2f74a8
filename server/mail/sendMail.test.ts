import { needsTls } from './sendMail';

it('sends no code across a network in the clear', () => {
  expect(needsTls('smtp://plumlet:secret@mail.example.com:587')).toBe(true);
});

it.each(['smtp://localhost', 'smtp://127.0.0.1:25', 'smtp://[::1]:25'])(
  'needs no TLS to reach %s',
  (smtpUrl) => {
    expect(needsTls(smtpUrl)).toBe(false);
  },
);

it('lets the operator do without TLS', () => {
  expect(needsTls('smtp://relay?requireTLS=false')).toBe(false);
});
