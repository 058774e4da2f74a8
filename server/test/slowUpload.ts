import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';

const part = (disposition) => `--edge\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n`;

/** A request whose body the test writes bit by bit. `reply` is null if the server hangs up. */
export function openRequest(caller, route, headers) {
  const request = http.request(caller.url + route, {
    method: 'POST',
    agent: new http.Agent({ keepAlive: true }),
    headers: { authorization: `Bearer ${caller.token}`, ...headers },
  });
  request.on('error', () => {}).flushHeaders();
  const reply = once(request, 'response').then(
    async ([response]) => ({ status: response.statusCode, body: await json(response) }),
    () => null,
  );
  // Node never calls back for a write made just as the connection breaks.
  const closed = new Promise((resolve) => request.once('close', () => resolve(false)));
  /** Resolves with whether the connection took the bytes. */
  const send = (bytes) =>
    Promise.race([
      closed,
      new Promise((resolve) => request.write(bytes, (error) => resolve(!error))),
    ]);
  return { request, reply, send };
}

/** An upload that has got as far as its headers. */
export function slowUpload(caller) {
  const id = randomUUID();
  const { request, reply, send } = openRequest(caller, '/media', {
    'content-type': 'multipart/form-data; boundary=edge',
  });
  return {
    id,
    reply,
    send,
    async begin(firstBytes) {
      await send(`${part('name="id"')}${id}\r\n${part('name="kind"')}photo\r\n`);
      await send(part('name="file"; filename="upload"'));
      await send(firstBytes);
    },
    async finish(lastBytes) {
      await send(lastBytes);
      request.end('\r\n--edge--\r\n');
      return reply;
    },
    hangUp: () => request.destroy(),
  };
}

export const scratchRoot = ({ mediaDir }) => path.join(mediaDir, 'incoming');

/** The folders and files of the work that is under way. */
export const scratchFiles = (settings) =>
  // A folder can go while it is being listed.
  readdir(scratchRoot(settings), { recursive: true }).catch(() => scratchFiles(settings));

export const isReceivingFile = async (settings) =>
  (await scratchFiles(settings)).some((name) => name.endsWith('upload'));
