import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import axios from 'axios';
import { randomUUID } from 'expo-crypto';

import type { Services } from '../Services';
import { connectivity } from './connectivity';
import { databases } from './databases';
import { DatePicker } from './DatePicker';
import { mediaFolderOf } from './mediaFolder';
import { photoSource } from './photoSource';
import { secrets } from './secrets';
import { sharing } from './sharing';

export const phoneServices = (apiUrl: string): Services => ({
  apiUrl,
  connectivity,
  databases,
  DatePicker,
  httpAdapter: axios.getAdapter('xhr'),
  mediaFolderOf,
  newId: randomUUID,
  photos: photoSource,
  secrets,
  sharing,
  SheetTextInput: BottomSheetTextInput,
});
