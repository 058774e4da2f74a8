import { useSyncExternalStore } from 'react';

import type { Observable } from '../services/Observable';

export const useObservable = <Value>(observable: Observable<Value>) =>
  useSyncExternalStore(observable.subscribe, observable.get);
