import { ValidationError, type ValidateOptions } from 'yup';

import { Refusal } from './refusals';

interface Schema<Value> {
  validateSync: (sent: unknown, options?: ValidateOptions) => Value;
}

/** A request's body, query or parameter as its schema reads it. Anything else is refused with 400. */
export function readInput<Value>(schema: Schema<Value>, sent: unknown, options?: ValidateOptions) {
  try {
    return schema.validateSync(sent, options);
  } catch (error) {
    // yup throws a TypeError for some input, such as a list to trim or a key named "constructor".
    const problem = ValidationError.isError(error)
      ? error.message
      : 'A field has the wrong name or type.';
    throw new Refusal(400, 'invalid', problem);
  }
}
