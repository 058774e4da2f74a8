import { useFormik, yupToFormErrors, type FormikErrors, type FormikValues } from 'formik';
import { ValidationError, type AnyObjectSchema } from 'yup';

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
  // Formik's own `validationSchema` turns '' into undefined, and the records tell those apart.
  const formik = useFormik({
    initialValues,
    onSubmit,
    validate: (values) => errorsIn(schema, values),
  });
  const submission = useAction(formik.submitForm);

  function field<Name extends keyof Values & string>(name: Name) {
    const error: unknown = formik.submitCount > 0 ? formik.errors[name] : undefined;
    return {
      value: formik.values[name],
      error: typeof error === 'string' ? error : undefined,
      onChange: (value: Values[Name]) =>
        void formik.setFieldValue(name, value, formik.submitCount > 0),
    };
  }

  /** Changes several fields, and keeps whatever was typed since this render. */
  function change(fields: Partial<Values> | ((latest: Values) => Values)) {
    formik.setFormikState((state) => {
      const values =
        typeof fields === 'function' ? fields(state.values) : { ...state.values, ...fields };
      return { ...state, values, errors: state.submitCount > 0 ? errorsIn(schema, values) : {} };
    });
  }

  function textField(name: TextNames<Values> & string) {
    const { value, error, onChange } = field(name);
    return { value: value as string, error, onChangeText: onChange as (text: string) => void };
  }

  return {
    values: formik.values,
    isChanged: formik.dirty,
    field,
    textField,
    change,
    submit: () => submission.run(),
    isSubmitting: submission.isBusy,
    problem: submission.problem,
  };
}

export type Form<Values extends FormikValues> = ReturnType<typeof useForm<Values>>;

function errorsIn<Values>(schema: AnyObjectSchema, values: Values): FormikErrors<Values> {
  try {
    schema.validateSync(values, { abortEarly: false });
    return {};
  } catch (error) {
    if (!(error instanceof ValidationError)) throw error;
    return yupToFormErrors(error);
  }
}
