import { readSettings } from './settings';

const COMPLETE = {
  DATABASE_URL: 'postgres://127.0.0.1/plumlet',
  PORT: '4000',
  PUBLIC_URL: 'https://plumlet.example.com',
  MEDIA_DIR: 'media',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@example.com',
};

it.each(Object.keys(COMPLETE))('names %s when it is missing', (name) => {
  expect(() => readSettings({ ...COMPLETE, [name]: undefined })).toThrow(`Set ${name}.`);
});

it('runs without a print shop', () => {
  expect(readSettings(COMPLETE).printShop).toBeNull();
});

it('asks for the shop’s secret once there is a checkout address', () => {
  const environment = { ...COMPLETE, PRINT_CHECKOUT_URL: 'https://shop.example.com' };

  expect(() => readSettings(environment)).toThrow('Set PRINT_SHOP_SECRET.');
});

it('refuses a format that no book has', () => {
  const environment = { ...COMPLETE, PRINT_FORMATS: 'hardcover, paperback' };

  expect(() => readSettings(environment)).toThrow('PRINT_FORMATS must list');
});

it('trusts no proxy unless told to', () => {
  expect(readSettings(COMPLETE).trustedProxies).toBeUndefined();
});

it('reads a list of proxies', () => {
  const environment = { ...COMPLETE, TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8,::1' };

  expect(readSettings(environment).trustedProxies).toEqual(['127.0.0.1', '10.0.0.0/8', '::1']);
});

it.each(['true', '1', 'localhost'])('refuses %s for a proxy’s address', (TRUSTED_PROXIES) => {
  expect(() => readSettings({ ...COMPLETE, TRUSTED_PROXIES })).toThrow('must list addresses');
});

it('refuses a mail server without its scheme', () => {
  expect(() => readSettings({ ...COMPLETE, SMTP_URL: 'mail.example.com' })).toThrow('smtps://');
});

it.each(['S3_ENDPOINT', 'S3_REGION', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'])(
  'asks for a bucket’s %s, and doesn’t leave the SDK to look for it',
  (name) => {
    expect(() => readSettings({ ...COMPLETE, S3_BUCKET: 'photos' })).toThrow(`Set ${name}.`);
  },
);
