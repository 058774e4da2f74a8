import { randomUUID } from 'node:crypto';

import { FORMAT, FORMAT_HEADER } from '@plumlet/core/api/formats';

import { aJpeg } from './pictures';

/** A stamp `minutes` into an arbitrary day. */
export const at = (minutes) => new Date(Date.UTC(2026, 2, 23, 0, minutes)).toISOString();

export const aChange = (kind, data, fields = {}) => ({
  kind,
  id: kind === 'birthStory' ? kind : randomUUID(),
  updatedAt: at(0),
  data,
  ...fields,
});

/** An edit made from `base`. Null for `fields` makes a tombstone. */
export const anEdit = (base, fields, updatedAt = at(1)) => ({
  ...base,
  baseUpdatedAt: base.updatedAt,
  updatedAt,
  data: fields && { ...base.data, ...fields },
});

/** Someone who calls the HTTP API directly. */
export class Caller {
  /** Null for an app of format 1, which names none. */
  format = FORMAT;

  constructor(url, session = {}) {
    Object.assign(this, { url, token: session.token }, session.user);
  }

  async call(method, route, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.url + route, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'content-type': 'application/json' }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(this.format !== null && { [FORMAT_HEADER]: this.format }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(bytes.toString()) : bytes,
    };
  }

  get = (route, headers) => this.call('GET', route, undefined, headers);
  post = (route, body) => this.call('POST', route, body);
  delete = (route, body) => this.call('DELETE', route, body);

  async push(...changes) {
    const { status, body } = await this.post('/sync/push', { changes });
    if (status !== 200) throw new Error(`The push was answered with ${status}`);
    return body.results;
  }

  /** Pushes a new record, and returns the change for later edits. */
  async write(kind, data, fields) {
    const change = aChange(kind, data, fields);
    const [result] = await this.push(change);
    if (result.status !== 'applied') throw new Error(JSON.stringify(result));
    return change;
  }

  async pull(since = '') {
    return (await this.get(`/sync/pull?since=${since}`)).body;
  }

  /** The live records of one kind that this caller can see. */
  async sees(kind) {
    const { changes } = await this.pull();
    return changes.filter((change) => change.kind === kind && change.data);
  }

  upload(bytes, { id = randomUUID(), kind = 'photo' } = {}) {
    const form = new FormData();
    form.append('id', id);
    form.append('kind', kind);
    form.append('file', new Blob([bytes]), 'upload');
    return this.post('/media', form).then((reply) => ({ ...reply, id }));
  }

  async uploadPhoto() {
    return (await this.upload(await aJpeg())).id;
  }
}
