/** Returns `values` without `value` if it is present, and with it appended otherwise. */
export function toggleValue(values, value) {
  return values.includes(value)
    ? values.filter(item => item !== value)
    : [...values, value];
}
