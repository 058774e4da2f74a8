import type { StoredRecord } from '../../services/store/storedRecord';
import type { EntrySummary } from './EntrySummary';

export const summarizeBirthStory = ({ id, data }: StoredRecord<'birthStory'>): EntrySummary => ({
  icon: 'sunny-outline',
  tint: 'yellow',
  title: 'The birth story',
  photoId: data.mediaIds[0],
  open: (navigation) => navigation.navigate('BirthStory', { id }),
});
