import type { onRequestHookHandler } from 'fastify';

/** Many clients give a content type even with no body, and Fastify would refuse to parse that. */
export const ignoreTypeOfEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  const isEmpty = !headers['transfer-encoding'] && (headers['content-length'] ?? '0') === '0';
  if (isEmpty) delete headers['content-type'];
  done();
};
