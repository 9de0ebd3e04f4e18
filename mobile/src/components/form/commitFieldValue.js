/** Sets the value of a field that has no focus to lose, so that its error shows at once. */
export function commitFieldValue(field, value) {
  field.handleChange(value);
  field.handleBlur();
}
