import { useStoreQuery } from './useStoreQuery';

/** The files whose upload has failed often enough to ask for a retry, each with the reason. */
export const useFailedUploads = () =>
  useStoreQuery({
    key: ['failedUploads'],
    topics: ['uploads', 'memory', 'birthStory'],
    read: ({ uploads }) => uploads.failed(),
  }).data ?? [];
