import type { FormikValues } from 'formik';
import { useEffect, useEffectEvent, useId, useRef } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useAccount } from '../contexts/AccountContext';
import type { Transaction } from '../services/store/Database';
import { Draft } from '../services/store/Draft';
import { useArrivals } from './useArrivals';
import { useForm } from './useForm';
import { useStoreQuery } from './useStoreQuery';

/** Opens a named draft, once a visit. Show it with `Loaded`, and hand it to `useDraftForm`. */
export function useDraft<Values>(name: string) {
  return useStoreQuery({
    key: ['draft', name, useId()],
    topics: [],
    read: ({ database }) => Draft.open<Values>(database, name),
  });
}

interface Options<Values> {
  draft: Draft<Values>;
  /** Used when the draft is empty. */
  initialValues: Values;
  schema: AnyObjectSchema;
  mediaIdsOf: (values: Values) => string[];
  /** True of values that aren't worth a draft. */
  isBlank?: (values: Values) => boolean;
  /** Runs in the transaction that clears the draft. */
  save: (transaction: Transaction, values: Values) => Promise<unknown>;
  onSaved: (values: Values) => void;
}

/** A form whose every change is kept on the phone until it is saved or discarded. */
export function useDraftForm<Values extends FormikValues>(options: Options<Values>) {
  const { draft, initialValues, schema, mediaIdsOf, isBlank, save, onSaved } = options;
  const form = useForm({
    initialValues: draft.restored ?? initialValues,
    schema,
    async onSubmit(values) {
      await draft.close((transaction) => save(transaction, values));
      onSaved(values);
    },
  });

  const hasDraft = (form.isChanged || draft.restored !== null) && !isBlank?.(form.values);
  const keep = useEffectEvent((values: Values) =>
    draft.keep(hasDraft ? { values, mediaIds: mediaIdsOf(values) } : null),
  );
  useEffect(() => void keep(form.values), [form.values]);

  // A session that ends, or a removal from the family, takes the form away without asking. A photo
  // or a recording that was on its way then goes straight to the draft.
  const leftBehind = useRef<Values | null>(null);
  const lastValues = useEffectEvent(() => form.values);
  useEffect(() => {
    leftBehind.current = null;
    return () => void (leftBehind.current = lastValues());
  }, []);

  const change: typeof form.change = (fields) => {
    const before = leftBehind.current;
    if (!before) return form.change(fields);
    const values = typeof fields === 'function' ? fields(before) : { ...before, ...fields };
    leftBehind.current = values;
    void draft.keep({ values, mediaIds: mediaIdsOf(values) });
  };

  const { database } = useAccount();
  const arrivals = useArrivals();
  const waitFor: typeof arrivals.waitFor = (work, hurry) => {
    database.keepOpenFor(work);
    return arrivals.waitFor(work, hurry);
  };

  return {
    ...form,
    ...arrivals,
    change,
    waitFor,
    hasDraft,
    isSubmitting: form.isSubmitting || arrivals.isHoldingBack,
    submit: () => arrivals.afterArrivals(form.submit),
  };
}
