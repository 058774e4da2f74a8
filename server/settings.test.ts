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
