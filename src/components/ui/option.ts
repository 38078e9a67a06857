/** One choice of a chip group or a dropdown. */
export interface Option<Value> {
  value: Value;
  label: string;
}
