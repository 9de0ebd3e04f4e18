export function setFieldValues(form, values) {
  Object.entries(values).forEach(([name, value]) => form.setFieldValue(name, value));
  form.validate('change');
}
