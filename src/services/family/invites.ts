import type { Invite } from '@plumlet/core/api/family';

import type { Account } from '../session/account';

export async function createInvite({ api }: Account): Promise<Invite> {
  return (await api.post<Invite>('/invites', {})).data;
}

export async function joinFamily({ api, sync }: Account, code: string) {
  await api.post('/invites/redeem', { code });
  await sync.records();
}
