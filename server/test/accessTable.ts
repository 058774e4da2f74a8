import { randomUUID } from 'node:crypto';

import { anEdit, at } from './Caller';
import { aJpeg } from './pictures';
import { PASSWORD } from './testServer';

/** The order of each row's statuses. The stranger has a garden of their own. */
export const ROLES = ['owner', 'partner', 'former partner', 'stranger', 'signed out'];

const ANYONE = [200, 200, 200, 200, 200];
const SIGNED_IN = [200, 200, 200, 200, 401];
const FAMILY = [200, 200, 404, 404, 401];
const OWNER = [200, 404, 404, 404, 401];
const NOBODY = [401, 401, 401, 401, 401];

async function formWithPhoto(id) {
  const form = new FormData();
  form.append('id', id);
  form.append('kind', 'photo');
  form.append('file', new Blob([await aJpeg()]), 'upload');
  return form;
}

const newAccount = () => ({
  email: `${randomUUID()}@example.com`,
  password: PASSWORD,
  displayName: 'Kim',
});

/**
 * Every route, with the status that each role gets. `params` and `body` aim the request at what the
 * owner has. A row that `changesPeople` gets a family of its own for each role.
 */
export const ACCESS_TABLE = [
  { route: 'GET /health', statuses: ANYONE },
  { route: 'GET /privacy', statuses: ANYONE },
  { route: 'GET /delete-account', statuses: ANYONE },

  // Accounts
  { route: 'POST /auth/register', statuses: ANYONE, body: newAccount },
  {
    route: 'POST /auth/login',
    aim: 'without the password',
    statuses: NOBODY,
    body: ({ owner }) => ({ email: owner.email, password: 'a guess' }),
  },
  {
    route: 'POST /auth/sign-up-code',
    statuses: ANYONE,
    body: () => ({ ...newAccount(), phoneKey: randomUUID() }),
  },
  { route: 'POST /auth/reset-code', statuses: ANYONE, body: newAccount },
  {
    route: 'POST /auth/reset',
    aim: 'without the code',
    statuses: [400, 400, 400, 400, 400],
    body: () => ({ resetId: randomUUID(), code: '12345678', newPassword: PASSWORD }),
  },
  { route: 'POST /auth/logout', statuses: SIGNED_IN, changesPeople: true },
  { route: 'POST /account/name', statuses: SIGNED_IN, body: () => ({ displayName: 'Kim' }) },
  {
    route: 'POST /account/password',
    statuses: SIGNED_IN,
    body: () => ({ currentPassword: PASSWORD, newPassword: PASSWORD }),
  },
  { route: 'POST /account/reset-code', statuses: SIGNED_IN },
  {
    route: 'POST /account/reset',
    aim: 'without the code',
    statuses: [400, 400, 400, 400, 401],
    body: () => ({ resetId: randomUUID(), code: '12345678', newPassword: PASSWORD }),
  },
  {
    route: 'POST /account/email',
    aim: 'without the password',
    statuses: [403, 403, 403, 403, 401],
    body: () => ({ ...newAccount(), password: 'a guess' }),
  },
  { route: 'POST /account/email/code', statuses: SIGNED_IN },
  {
    route: 'POST /account/email/confirm',
    aim: 'without the code',
    statuses: [400, 400, 400, 400, 401],
    body: () => ({ code: '12345678' }),
  },
  { route: 'DELETE /account/email/change', statuses: SIGNED_IN },
  {
    route: 'DELETE /account',
    statuses: SIGNED_IN,
    body: () => ({ password: PASSWORD }),
    changesPeople: true,
  },
  { route: 'GET /deleted-accounts/:id', statuses: ANYONE, params: ({ owner }) => [owner.id] },
  { route: 'POST /notifications/collect', statuses: SIGNED_IN, body: () => ({}) },
  { route: 'GET /export', statuses: SIGNED_IN },

  // The family
  { route: 'POST /family', statuses: SIGNED_IN, changesPeople: true },
  { route: 'DELETE /family/partner', statuses: FAMILY, changesPeople: true },
  { route: 'POST /invites', statuses: [409, 409, 404, 200, 401] },
  { route: 'GET /invites', statuses: SIGNED_IN },
  { route: 'DELETE /invites', statuses: SIGNED_IN },
  {
    route: 'POST /invites/redeem',
    aim: 'with a used code',
    statuses: [404, 404, 404, 404, 401],
    body: ({ usedInvite }) => usedInvite,
  },

  // Records and files
  { route: 'GET /sync/pull', statuses: SIGNED_IN },
  { route: 'GET /sync/news', statuses: SIGNED_IN },
  {
    route: 'POST /sync/push',
    aim: 'with stale edits, which are answered with the server’s row',
    statuses: SIGNED_IN,
    body: ({ records }) => ({ changes: records.map((record) => anEdit(record, null, at(-1))) }),
  },
  {
    route: 'POST /sync/files',
    statuses: SIGNED_IN,
    body: ({ awaitedPrivatePhoto }) => ({ ids: [awaitedPrivatePhoto] }),
  },
  {
    route: 'POST /media',
    aim: 'under a private photo’s id',
    statuses: OWNER,
    body: ({ privatePhoto }) => formWithPhoto(privatePhoto),
  },
  ...['full', 'thumb'].flatMap((size) => [
    {
      route: 'GET /media/:id',
      aim: `for a shared photo, ${size}`,
      statuses: FAMILY,
      params: ({ sharedPhoto }) => [`${sharedPhoto}?size=${size}`],
    },
    {
      route: 'GET /media/:id',
      aim: `for a private photo, ${size}`,
      statuses: OWNER,
      params: ({ privatePhoto }) => [`${privatePhoto}?size=${size}`],
    },
  ]),

  // The book
  { route: 'GET /book/awaited-files', statuses: SIGNED_IN },
  {
    route: 'POST /book/crops',
    aim: 'with no crops',
    statuses: [400, 400, 400, 400, 401],
    body: () => ({ crops: [] }),
  },
  {
    route: 'POST /book/builds',
    aim: 'with no pages',
    statuses: [400, 400, 400, 400, 401],
    body: () => ({ version: 1, volume: {}, records: [] }),
  },
  { route: 'GET /book/builds/:id', statuses: OWNER, params: ({ build }) => [build.id] },
  {
    route: 'GET /book/builds/:id/:file',
    statuses: OWNER,
    params: ({ build }) => [build.id, 'interior.pdf'],
  },
  { route: 'POST /book/orders', statuses: OWNER, body: ({ build }) => ({ buildId: build.id }) },
  { route: 'GET /book/orders', statuses: SIGNED_IN },
  {
    route: 'GET /book/orders/:id/:file',
    statuses: OWNER,
    params: ({ order }) => [order.id, 'interior.pdf'],
  },
  {
    route: 'DELETE /book/orders/:id',
    statuses: [204, 404, 404, 404, 401],
    params: ({ orderToDiscard }) => [orderToDiscard.id],
  },
  { route: 'GET /book/shop', statuses: SIGNED_IN },
  { route: 'GET /book/links', statuses: SIGNED_IN },
  { route: 'POST /book/links/silence', statuses: SIGNED_IN, changesPeople: true },
  {
    route: 'PUT /book/links/:id',
    statuses: FAMILY,
    params: ({ link }) => [link.id],
    body: () => ({ isOn: true }),
  },

  // A printed code is the only key to these.
  { route: 'GET /listen/:token', statuses: ANYONE, params: ({ link }) => [link.token] },
  {
    route: 'GET /listen/:token/:file',
    statuses: ANYONE,
    params: ({ link }) => [link.token, 'audio'],
  },

  // The print shop's signature is the only key to these.
  { route: 'GET /shop/orders/:id', statuses: NOBODY, params: ({ order }) => [order.id] },
  {
    route: 'GET /shop/orders/:id/:file',
    statuses: NOBODY,
    params: ({ order }) => [order.id, 'interior.pdf'],
  },
  {
    route: 'PUT /shop/orders/:id/status/:status',
    statuses: NOBODY,
    params: ({ order }) => [order.id, 'paid'],
  },
];
