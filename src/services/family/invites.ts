import type { Invite } from '@plumlet/core/api/family';

import type { Account } from '../session/account';
import { changeFamily, presentFamily } from './changeFamily';

export async function createInvite({ api }: Account): Promise<Invite> {
  return (await api.post<Invite>('/invites', {})).data;
}

export async function fetchLiveInvite({ api }: Account): Promise<Invite | null> {
  return (await api.get<{ invite?: Invite | null }>('/invites')).data.invite ?? null;
}

export async function cancelInvite({ api }: Account) {
  await api.delete('/invites');
}

export async function joinFamily(account: Account, code: string) {
  const before = await presentFamily(account);
  await changeFamily(account, {
    request: () => account.api.post('/invites/redeem', { code }),
    isDone: (family) => family?.members.length === 2 && family.id !== before?.id,
  });
}
