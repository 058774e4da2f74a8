import { exportAll } from '../export/exportAll';
import { packingIn } from './privacyStandIns';

export function exportFrom({ account, services, folder }, signal = new AbortController().signal) {
  const outbox = services.mediaFolderOf('outbox');
  const download = (from, name) => outbox.download(from, name).then(() => outbox.uriOf(name));
  return exportAll(
    account,
    { ...services, sharing: { download }, packing: packingIn(folder) },
    { dateStyle: { dateOrder: 'dayFirst', clock: '24h' }, onProgress: () => {}, signal },
  );
}
