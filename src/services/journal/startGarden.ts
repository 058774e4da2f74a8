import type { Account } from '../session/account';
import { plannedGarden, type GardenStart } from '../upkeep/plannedGarden';

/** Makes the family on the server. The pull that brings it plants the answers of the last try. */
export async function startGarden({ api, database, sync }: Account, start: GardenStart) {
  await database.write((transaction) => plannedGarden.write(transaction, start));
  await api.post('/family', {});
  await sync.records();
}
