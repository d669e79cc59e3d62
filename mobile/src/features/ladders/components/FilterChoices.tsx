import { Choices } from '@/components/ui/Choices';

interface Props<Value> {
  label: string;
  /** The label of the chip that turns the filter off. */
  anyLabel: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChoices<Value>({ anyLabel, values, labelOf, ...choices }: Props<Value>) {
  const options = [
    { value: undefined, label: anyLabel },
    ...values.map((value) => ({ value, label: labelOf(value) })),
  ];
  return <Choices scrolls options={options} {...choices} />;
}
