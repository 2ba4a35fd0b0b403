import isEqual from 'lodash/isEqual.js';
import mapValues from 'lodash/mapValues.js';
import { useRef, useState } from 'react';
import * as v from 'valibot';

import { useAsyncAction } from './useAsyncAction.js';

function getFieldErrors(issues) {
  return issues ? mapValues(v.flatten(issues).nested, (messages) => messages[0]) : {};
}

/**
 * Holds a form's values and validates them with the valibot `schema`, whose output `onSubmit`
 * receives. Errors appear after the first submit, which focuses the first invalid field.
 */
export function useForm({ schema, getInitialValues, onSubmit }) {
  const [initialValues] = useState(getInitialValues);
  const [values, setValues] = useState(initialValues);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const inputsRef = useRef({});
  const submission = useAsyncAction(onSubmit);

  const result = v.safeParse(schema, values);
  const fieldErrors = getFieldErrors(result.issues);

  function setValue(name, value) {
    setValues((currentValues) => ({ ...currentValues, [name]: value }));
  }

  /** Returns the props that bind a TextField to the value `name`. */
  function getFieldProps(name) {
    return {
      value: values[name],
      error: hasSubmitted ? fieldErrors[name] : undefined,
      onChangeText: (text) => setValue(name, text),
      ref(input) {
        inputsRef.current[name] = input;
      },
    };
  }

  function submitForm() {
    setHasSubmitted(true);
    if (result.success) submission.run(result.output);
    else inputsRef.current[Object.keys(fieldErrors)[0]]?.focus();
  }

  return {
    values,
    isDirty: !isEqual(values, initialValues),
    isPending: submission.isPending,
    submitError: submission.error,
    setValue,
    getFieldProps,
    submitForm,
  };
}
