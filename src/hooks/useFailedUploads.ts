import { useStoreQuery } from './useStoreQuery';

/** The files whose upload has failed so many times, each with the reason. */
export const useFailedUploads = (times: number) =>
  useStoreQuery({
    key: ['failedUploads', times],
    topics: ['uploads', 'memory', 'birthStory'],
    read: ({ uploads }) => uploads.failed(times),
  }).data ?? [];
