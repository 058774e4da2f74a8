import { SwitchRow } from '../../components/SwitchRow';

interface Props {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The one question that Stage setup, Join and Settings all ask. */
export function CycleAndWeightSwitch({ value, onChange }: Props) {
  return (
    <SwitchRow
      icon="calendar-outline"
      tint="pink"
      title="Show cycle and weight"
      detail="For whoever is trying or expecting. Only you see yours"
      value={value}
      onChange={onChange}
    />
  );
}
