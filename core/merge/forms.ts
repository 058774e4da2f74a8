import { changesBetween } from './fields';

/** How a form shows a record, and reads it back. */
export interface FormMapping<Data, Values> {
  toValues: (data: Data) => Values;
  toData: (values: Values) => Data;
}

/** `base` with only what the parent changed. A value that the form merely tidied is no change. */
export function editedData<Data extends object, Values>(
  base: Data,
  values: Values,
  { toValues, toData }: FormMapping<Data, Values>,
): Data {
  return { ...base, ...changesBetween(toData(toValues(base)), toData(values)) };
}

export interface FormState<Data, Values> {
  /** The record as the parent saw it before they changed anything. */
  base: Data;
  values: Values;
}

/** Brings a draft up to date with its record, except in the fields that the parent had changed. */
export function updatedDraft<Data extends object, Values extends object>(
  draft: FormState<Data, Values>,
  current: Data,
  mapping: FormMapping<Data, Values>,
): FormState<Data, Values> {
  const [valuesThen, valuesNow] = [mapping.toValues(draft.base), mapping.toValues(current)];
  const typed = changesBetween(valuesThen, draft.values);
  const replaced = changesBetween(draft.values, valuesThen);
  return {
    values: { ...valuesNow, ...typed },
    base: editedData(current, { ...valuesNow, ...replaced }, mapping),
  };
}
