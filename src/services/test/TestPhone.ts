import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';

import { REPLY_HEADER } from '@plumlet/core/api/replies';
import { journalOf } from '@plumlet/core/family/journals';
import axios, { AxiosError } from 'axios';

import { databasesIn } from '../../../dev/node/databases';
import { nodeServices } from '../../../dev/node/nodeServices';
import { aJpeg } from '../../../server/test/pictures';
import { presentFamily } from '../family/changeFamily';
import { createInvite, joinFamily } from '../family/invites';
import { startGarden } from '../journal/startGarden';
import { Session } from '../session/Session';
import { readJournals } from '../store/journals';
import { phonesInUse } from './phonesInUse';
import { QuickSqlite } from './QuickSqlite';

const USUAL_GARDEN = { stage: 'baby', date: '2026-03-14', babyName: '' };

const httpAdapter = axios.getAdapter('http');
// The server never redirects, and being ready for it slows every request.
const sendOverHttp = (request) => httpAdapter({ ...request, maxRedirects: 0 });

async function reply(request, response) {
  if (response.status < 300) return response;
  throw new AxiosError('Refused', 'ERR_BAD_RESPONSE', request, null, response);
}

/** Networks for `phone.network`. Each takes the request, and a function that really sends it. */
export const online = (_request, send) => send();
export const offline = (request) =>
  Promise.reject(new AxiosError('Offline', 'ERR_NETWORK', request));
export const losingReplies = (request, send) => send().then(() => offline(request));
export const answering = (status, data, headers) => (request) =>
  reply(request, { status, data, headers: { ...headers, [REPLY_HEADER]: '1' } });
export const proxyAnswering = (status) => (request) => {
  const page = '<html>Welcome to the ward’s Wi-Fi</html>';
  return reply(request, {
    status,
    data: request.responseType === 'stream' ? Readable.from([page]) : page,
  });
};
export const onlyFor = (route, network) => (request, send) =>
  request.url === route ? network(request, send) : send();

/** The app's real store and sync, on real SQLite, with a network that a test can break. */
export class TestPhone {
  network = online;
  isOnMobileData = false;
  isSeeded = false;
  folder = mkdtempSync(path.join(tmpdir(), 'plumlet-phone-'));
  credentials = { email: `${randomUUID()}@example.com`, password: 'plum blossom 2026' };

  constructor(apiUrl) {
    const adapter = (request) => this.network(request, () => sendOverHttp(request));
    const services = nodeServices(apiUrl, this.folder, adapter);
    this.services = {
      ...services,
      isOnMobileData: async () => this.isOnMobileData,
      databases: databasesIn(this.folder, QuickSqlite),
    };
    this.session = new Session(this.services);
    phonesInUse.push(this);
  }

  get account() {
    return this.session.account;
  }

  async register(displayName = 'Sam') {
    await this.session.register({ ...this.credentials, displayName });
    await this.account.records.update('settings', 'settings', { hasReadNotice: true });
    await this.sync();
    return this;
  }

  /** Signs in as a parent whom the shared server has made with `seedParent`. */
  async seed(fields) {
    this.isSeeded = true;
    const parent = { ...this.credentials, ...fields };
    await this.session.begin(await this.session.postAsPhone('/seeded-parent', parent));
    await this.account.records.update('settings', 'settings', { hasReadNotice: true });
  }

  async startGarden(garden) {
    if (this.services.apiUrl !== process.env.TEST_API_URL) return this.registerWithGarden(garden);
    await this.seed({ displayName: 'Sam', starts: randomUUID() });
    await startGarden(this.account, { ...USUAL_GARDEN, ...garden });
    return this;
  }

  /** `startGarden` through the routes, for a test of accounts or one that needs the mailed code. */
  async registerWithGarden(garden) {
    await this.register();
    await startGarden(this.account, { ...USUAL_GARDEN, ...garden });
    return this;
  }

  /** Brings a new user into this garden, and returns their phone. Both phones end up synced. */
  async addPartner(displayName = 'Robin') {
    const partner = new this.constructor(this.services.apiUrl);
    if (this.isSeeded) {
      await partner.seed({ displayName, joins: (await presentFamily(this.account)).id });
      await this.sync();
      await partner.sync();
    } else {
      await partner.register(displayName);
      await partner.join(this);
    }
    return partner;
  }

  async join(ownersPhone) {
    await joinFamily(this.account, (await createInvite(ownersPhone.account)).code);
    await ownersPhone.sync();
    await this.sync();
  }

  /** The same user on another phone. */
  async anotherPhone() {
    const other = new this.constructor(this.services.apiUrl);
    other.credentials = this.credentials;
    await other.session.signIn(this.credentials);
    await other.sync();
    return other;
  }

  sync() {
    return this.account.sync.everything();
  }

  /** Syncs once over a faulty network, whatever comes of it. */
  async trySync(network) {
    const usual = this.network;
    this.network = network;
    await this.sync().catch(() => {});
    this.network = usual;
  }

  async discard() {
    await this.account?.close();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 3 });
  }

  async restart() {
    await this.account?.close();
    this.session = new Session(this.services);
    await this.session.resume();
  }

  /** Saves a new record and returns its id. */
  async save(kind, data, id = randomUUID()) {
    await this.account.records.save({ kind, id, data });
    return id;
  }

  /** The data of every live record of a kind, newest first. */
  async all(kind) {
    return (await this.account.records.latest(kind)).map(({ data }) => data);
  }

  /** A child's journal, or the first child's. */
  async journal(childId) {
    return journalOf(await readJournals(this.account.database), childId);
  }

  /** A drawn photo, as the picker leaves one in the cache. */
  async preparePhoto(width = 120, height = 80) {
    const [uri, thumbUri] = [1, 2].map(() => path.join(this.folder, `${randomUUID()}.jpg`));
    const jpeg = await aJpeg(width, height);
    for (const file of [uri, thumbUri]) writeFileSync(file, jpeg);
    return { uri, thumbUri, width, height };
  }

  async addPhoto() {
    return this.account.media.addPhoto(await this.preparePhoto());
  }

  mediaFiles() {
    return readdirSync(path.join(this.folder, 'media', this.account.userId));
  }
}
