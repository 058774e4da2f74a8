import axios from 'axios';
import { randomUUID } from 'expo-crypto';
import { TextInput } from 'react-native';

import { connectivity } from '../../src/services/device/connectivity';
import { databases } from '../../src/services/device/databases';
import { photoSource } from '../../src/services/device/photoSource';
import type { Services } from '../../src/services/Services';
import { DatePicker } from './DatePicker';
import { mediaFolderOf } from './mediaFolder';
import { secrets } from './secrets';
import { sharing } from './sharing';
import './preview.css';

/** The real adapter where its library runs in a browser, and a stand-in where it doesn't. */
export const browserServices = (apiUrl: string): Services => ({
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
  SheetTextInput: TextInput,
});
