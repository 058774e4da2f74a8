import { readAddedLines } from '../services/journal/addedLines';
import { useStoreQuery } from './useStoreQuery';

export const useAddedLines = (memoryId: string) =>
  useStoreQuery({
    key: ['addedLines', memoryId],
    topics: ['addedLines'],
    read: ({ database }) => readAddedLines(database, [memoryId]),
  });
