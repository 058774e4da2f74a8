import path from 'node:path';

import { BOOK_FORMATS, type BookFormat } from '@plumlet/core/records/bookDraft';
import ipaddr from 'ipaddr.js';
import { number, object, string, ValidationError } from 'yup';

/** A fault in how the server was set up. Its message tells the operator what to change. */
export class SetupError extends Error {}

const required = () => string().required('Set ${path}.');
const requiredWithBucket = () =>
  string()
    .default('')
    .when('S3_BUCKET', { is: Boolean, then: (schema) => schema.required('Set ${path}.') });
const WEB_ADDRESS = /^https?:\/\/\S+$/;
const NOT_A_WEB_ADDRESS = {
  message: '${path} must start with https://.',
  excludeEmptyString: true,
};

const listIn = (text: string) => text.split(',').map((item) => item.trim());

// The library would also take "1", which an operator means as a count of hops, for an address.
const isAddressOrRange = (text: string) =>
  /[.:]/.test(text) && (ipaddr.isValid(text) || ipaddr.isValidCIDR(text));

const isFormat = (text: string): text is BookFormat => BOOK_FORMATS.some((name) => name === text);

const environmentSchema = object({
  DATABASE_URL: required(),
  HOST: string(),
  PORT: number()
    .integer()
    .min(0)
    .max(65_535)
    .typeError('PORT must be a number.')
    .required('Set PORT.'),
  PUBLIC_URL: required().matches(WEB_ADDRESS, NOT_A_WEB_ADDRESS),
  MEDIA_DIR: required(),
  S3_BUCKET: string(),
  S3_ENDPOINT: requiredWithBucket().matches(WEB_ADDRESS, NOT_A_WEB_ADDRESS),
  S3_REGION: requiredWithBucket(),
  S3_ACCESS_KEY_ID: requiredWithBucket(),
  S3_SECRET_ACCESS_KEY: requiredWithBucket(),
  SMTP_URL: required().matches(/^smtps?:\/\//, {
    message: 'SMTP_URL must start with smtps:// or smtp://.',
    excludeEmptyString: true,
  }),
  MAIL_FROM: required(),
  OPERATOR_NAME: string(),
  OPERATOR_CONTACT: string(),
  PRINT_CHECKOUT_URL: string().matches(WEB_ADDRESS, NOT_A_WEB_ADDRESS),
  PRINT_SHOP_SECRET: string().when('PRINT_CHECKOUT_URL', { is: Boolean, then: required }),
  PRINT_PRICES_URL: string().matches(WEB_ADDRESS, NOT_A_WEB_ADDRESS),
  PRINT_FORMATS: string().test(
    'formats',
    `PRINT_FORMATS must list some of ${BOOK_FORMATS.join()}.`,
    (text) => !text || listIn(text).every(isFormat),
  ),
  TRUSTED_PROXIES: string().test(
    'addresses',
    'TRUSTED_PROXIES must list addresses or ranges, such as 127.0.0.1,10.0.0.0/8.',
    (text) => !text || listIn(text).every(isAddressOrRange),
  ),
});

export interface BucketSettings {
  name: string;
  endpoint: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface PrintShop {
  checkoutUrl: string;
  secret: string;
  pricesUrl?: string;
  /** What it prints, if that is not the hardcover alone. */
  formats?: BookFormat[];
}

export interface Settings {
  databaseUrl: string;
  /** The address to listen on. Every IPv4 address if unset. */
  host?: string;
  port: number;
  publicUrl: string;
  /** Holds scratch files, and is the file store unless there is a bucket. */
  mediaDir: string;
  bucket?: BucketSettings;
  /** The id that the file store must hold. The server fills it in from the database. */
  storeId?: string;
  smtpUrl: string;
  mailFrom: string;
  /** Who runs this server, and how to reach them, for the public pages. */
  operatorName?: string;
  operatorContact?: string;
  printShop: PrintShop | null;
  /** The proxies whose X-Forwarded-For is trusted. */
  trustedProxies?: string[];
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  try {
    const values = environmentSchema.validateSync({ ...environment }, { abortEarly: false });
    const { PRINT_CHECKOUT_URL: checkoutUrl, PRINT_SHOP_SECRET: secret } = values;
    const pricesUrl = values.PRINT_PRICES_URL || undefined;
    const formats = values.PRINT_FORMATS
      ? listIn(values.PRINT_FORMATS).filter(isFormat)
      : undefined;
    return {
      databaseUrl: values.DATABASE_URL,
      host: values.HOST || undefined,
      port: values.PORT,
      publicUrl: values.PUBLIC_URL.replace(/\/$/, ''),
      mediaDir: path.resolve(values.MEDIA_DIR),
      bucket: values.S3_BUCKET
        ? {
            name: values.S3_BUCKET,
            endpoint: values.S3_ENDPOINT,
            region: values.S3_REGION,
            accessKeyId: values.S3_ACCESS_KEY_ID,
            secretAccessKey: values.S3_SECRET_ACCESS_KEY,
          }
        : undefined,
      smtpUrl: values.SMTP_URL,
      mailFrom: values.MAIL_FROM,
      operatorName: values.OPERATOR_NAME || undefined,
      operatorContact: values.OPERATOR_CONTACT || undefined,
      printShop: checkoutUrl && secret ? { checkoutUrl, secret, pricesUrl, formats } : null,
      trustedProxies: values.TRUSTED_PROXIES ? listIn(values.TRUSTED_PROXIES) : undefined,
    };
  } catch (error) {
    if (error instanceof ValidationError) throw new SetupError(error.errors.join(' '));
    throw error;
  }
}
