import { Chip, ChipGroup } from '../../components/Chip';
import { Field } from '../../components/Field';
import type { Option } from '../../components/SegmentedControl';

export const FLOW_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'light', label: 'Light' },
  { value: 'medium', label: 'Medium' },
  { value: 'heavy', label: 'Heavy' },
] as const;

export const MUCUS_OPTIONS = [
  { value: 'dry', label: 'Dry' },
  { value: 'sticky', label: 'Sticky' },
  { value: 'creamy', label: 'Creamy' },
  { value: 'eggwhite', label: 'Egg white' },
] as const;

export const TEST_OPTIONS = [
  { value: 'neg', label: 'Negative' },
  { value: 'pos', label: 'Positive' },
] as const;

const SYMPTOMS = [
  'Cramps',
  'Spotting',
  'Tired',
  'Headache',
  'Bloating',
  'Nausea',
  'Tenderness',
  'Low mood',
];

interface OneOrNoneProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value | null) => void;
}

/** Tapping the chosen option again clears it. */
export function OneOrNone<Value>({ label, options, value, onChange }: OneOrNoneProps<Value>) {
  return (
    <Field label={label}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={option.label}
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value === value ? null : option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

interface SymptomsProps {
  value: string[];
  onChange: (symptoms: string[]) => void;
}

export function Symptoms({ value, onChange }: SymptomsProps) {
  const toggle = (symptom: string) =>
    onChange(
      value.includes(symptom) ? value.filter((other) => other !== symptom) : [...value, symptom],
    );
  return (
    <Field label="Symptoms">
      <ChipGroup>
        {[...new Set([...SYMPTOMS, ...value])].map((symptom) => (
          <Chip
            key={symptom}
            label={symptom}
            selected={value.includes(symptom)}
            onPress={() => toggle(symptom)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
