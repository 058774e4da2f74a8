import { randomUUID } from 'node:crypto';

import { Caller } from '../../test/Caller';
import { PASSWORD } from '../../test/testServer';
import { until } from '../../test/until';

export const NEW_PASSWORD = 'a ripe plum';

export const anAddress = () => `${randomUUID()}@example.com`;

export const mailTo = (server, email) => server.mail.filter(({ to }) => to === email);

function mailSent({ dependencies: { pool } }) {
  const QUEUED = `SELECT FROM graphile_worker.jobs WHERE task_identifier LIKE 'mail%'`;
  return until(async () => (await pool.query(QUEUED)).rowCount === 0);
}

export async function lastCodeTo(server, email) {
  await mailSent(server);
  return mailTo(server, email).at(-1)?.code;
}

export const register = (server, fields) =>
  new Caller(server.url).post('/auth/register', {
    displayName: 'Sam',
    password: PASSWORD,
    ...fields,
  });

export const signIn = (server, { email, password = PASSWORD, phoneKey }) =>
  new Caller(server.url).post('/auth/login', { email, password, phoneKey });

/** Someone who has signed up on the phone with `phoneKey`, and has yet to enter the mailed code. */
export async function aParent(server) {
  const phoneKey = randomUUID();
  const { body } = await register(server, { email: anAddress(), phoneKey });
  await mailSent(server);
  return Object.assign(new Caller(server.url, body), { phoneKey });
}

export const confirm = async (server, parent, email = parent.email) =>
  parent.post('/account/email/confirm', { code: await lastCodeTo(server, email) });

export async function aConfirmedParent(server) {
  const parent = await aParent(server);
  await confirm(server, parent);
  return parent;
}

/** Returns the new address. */
export async function changeEmail(parent, email = anAddress()) {
  await parent.post('/account/email', { email, password: PASSWORD });
  return email;
}

/** A reset with the newest code in that mailbox. */
export async function askForReset(server, { email, phoneKey }) {
  const { body } = await new Caller(server.url).post('/auth/reset-code', { email, phoneKey });
  return { ...body, code: await lastCodeTo(server, email), newPassword: NEW_PASSWORD };
}

export const reset = async (server, asker) =>
  new Caller(server.url).post('/auth/reset', await askForReset(server, asker));

/** The mailbox's owner, on a phone that no account knows. */
export const onNewPhone = (email) => ({ email, phoneKey: randomUUID() });
