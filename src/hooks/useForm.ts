import { useFormik, type FieldMetaProps, type FormikValues } from 'formik';
import { useEffect } from 'react';
import type { AnyObjectSchema } from 'yup';

import { useAction } from './useAction';

interface FormOptions<Values> {
  initialValues: Values;
  schema: AnyObjectSchema;
  /** If this rejects, the form keeps what was typed and `problem` says why. */
  onSubmit: (values: Values) => Promise<unknown>;
}

type TextNames<Values> = {
  [Name in keyof Values]: Values[Name] extends string ? Name : never;
}[keyof Values];

/** Formik, with props ready to spread on our fields. Errors show from the first try to save. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>) {
  const { initialValues, schema, onSubmit } = options;
  const formik = useFormik({
    initialValues,
    onSubmit,
    validationSchema: schema,
    validateOnChange: false,
  });
  const submission = useAction(formik.submitForm);

  const { values, submitCount, validateForm } = formik;
  useEffect(() => {
    if (submitCount > 0) void validateForm(values);
  }, [values, submitCount, validateForm]);

  function field<Name extends keyof Values & string>(name: Name) {
    const error: unknown = formik.errors[name];
    return {
      value: values[name],
      error: typeof error === 'string' ? error : undefined,
      onChange: (value: Values[Name]) => void formik.setFieldValue(name, value),
    };
  }

  /** A field of one item in a list. */
  function itemField<
    List extends keyof Values & string,
    Name extends keyof Values[List][number] & string,
  >(list: List, index: number, name: Name) {
    type Value = Values[List][number][Name];
    const path = `${list}.${index}.${name}`;
    const { value, error } = formik.getFieldMeta(path) as FieldMetaProps<Value>;
    return { value, error, onChange: (changed: Value) => void formik.setFieldValue(path, changed) };
  }

  /** Changes several fields, and keeps whatever was typed since this render. */
  function change(fields: Partial<Values> | ((latest: Values) => Values)) {
    formik.setFormikState((state) => ({
      ...state,
      values: typeof fields === 'function' ? fields(state.values) : { ...state.values, ...fields },
    }));
  }

  function textField(name: TextNames<Values> & string) {
    const { value, error, onChange } = field(name);
    return { value: value as string, error, onChangeText: onChange as (text: string) => void };
  }

  return {
    values,
    isChanged: formik.dirty,
    field,
    itemField,
    textField,
    change,
    submit: () => submission.run(),
    isSubmitting: submission.isBusy,
    problem: submission.problem,
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;
