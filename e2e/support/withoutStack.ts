/** The same function, except that the errors which it makes record no stack. */
export const withoutStack =
  (work) =>
  (...values) => {
    const usual = Error.stackTraceLimit;
    Error.stackTraceLimit = undefined;
    try {
      return work(...values);
    } finally {
      Error.stackTraceLimit = usual;
    }
  };
