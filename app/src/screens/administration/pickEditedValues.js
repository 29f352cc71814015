import pickBy from 'lodash/pickBy';

/** Keeps the `values` whose field was edited, so that a save undoes no one else's change. */
export const pickEditedValues = (form, values) =>
  pickBy(values, (value, name) => form.getValues(name) !== form.formState.defaultValues[name]);
