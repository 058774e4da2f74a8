import { editedData, type FormMapping } from '@plumlet/core/merge/forms';
import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useAccount } from '../contexts/AccountContext';
import type { Transaction } from '../services/store/Database';
import { Draft } from '../services/store/Draft';
import { retireEndedDrafts } from '../services/upkeep/endedDrafts';
import { useForm } from './useForm';
import { usePendingMedia } from './usePendingMedia';
import { useStoreQuery } from './useStoreQuery';

/** Opens a named draft, once a visit. Show it with `Loaded`, and hand it to `useDraftForm`. */
export function useDraft<Data extends object, Values extends object>(name: string) {
  return useStoreQuery({
    key: ['draft', name, useId()],
    topics: [],
    async read(account) {
      await account.database.write((transaction) => retireEndedDrafts(transaction, account));
      return Draft.open<Data, Values>(account.database, name);
    },
  });
}

interface Options<Data extends object, Values extends object> extends FormMapping<Data, Values> {
  draft: Draft<Data, Values>;
  /** The record as it is now. Null for a new one that no other phone can have begun. */
  current: Data | null;
  toValues: (data: Data | null) => Values;
  schema: AnyObjectSchema;
  mediaIdsOf: (values: Values) => string[];
  /** True of values that aren't worth a draft. */
  isBlank?: (values: Values) => boolean;
  /** Runs in the transaction that clears the draft. */
  save: (transaction: Transaction, edit: { base: Partial<Data>; data: Data }) => Promise<unknown>;
  onSaved: (values: Values) => void;
}

/** A record's form, whose every change is kept on the phone until it is saved or discarded. */
export function useDraftForm<Data extends object, Values extends FormikValues>(
  options: Options<Data, Values>,
) {
  const { draft, current, schema, toValues, toData, mediaIdsOf, isBlank, save, onSaved } = options;
  // Worked out once, since a sync may change the record under the form.
  const [opened] = useState(
    () =>
      draft.resume(current, options) ?? {
        base: current,
        values: toValues(current),
        isOutdated: false,
      },
  );
  const { base } = opened;

  const form = useForm({
    initialValues: opened.values,
    schema,
    async onSubmit(values) {
      const data = base ? editedData(base, values, options) : toData(values);
      await draft.close((transaction) => save(transaction, { base: base ?? {}, data }));
      onSaved(values);
    },
  });

  const keep = (values: Values) => draft.keep({ base, values, mediaIds: mediaIdsOf(values) });
  const hasDraft = (form.isChanged || draft.restored !== null) && !isBlank?.(form.values);
  const onChange = useEffectEvent((values: Values) => (hasDraft ? keep(values) : draft.keep(null)));
  useEffect(() => void onChange(form.values), [form.values]);

  // A session that ends, or a removal from the family, unmounts the form without asking. A photo or
  // a recording that was on its way then goes straight to the draft.
  const valuesAtUnmount = useRef<Values | null>(null);
  const lastValues = useEffectEvent(() => form.values);
  useEffect(() => {
    valuesAtUnmount.current = null;
    return () => void (valuesAtUnmount.current = lastValues());
  }, []);

  const change: typeof form.change = (fields) => {
    const before = valuesAtUnmount.current;
    if (!before) return form.change(fields);
    const values = typeof fields === 'function' ? fields(before) : { ...before, ...fields };
    valuesAtUnmount.current = values;
    void keep(values);
  };

  const { database } = useAccount();
  const pendingMedia = usePendingMedia();
  const waitFor: typeof pendingMedia.waitFor = (work, stop) => {
    database.keepOpenFor(work);
    return pendingMedia.waitFor(work, stop);
  };

  return {
    ...form,
    ...pendingMedia,
    change,
    waitFor,
    hasDraft,
    /** For `DraftNotice`. */
    resumed: draft.restored && { isOutdated: opened.isOutdated },
    isSubmitting: form.isSubmitting || pendingMedia.hasQueuedAction,
    submit: () => pendingMedia.afterMedia(form.submit),
  };
}
