import { fullBabyLabel, type Baby } from '@plumlet/core/care/babies';

import { SegmentedControl } from '../../components/SegmentedControl';
import { useFamily } from '../../contexts/FamilyContext';

interface Props {
  babies: Baby[];
  value: string;
  onChange: (childId: string) => void;
}

/** Whose log or entry this is. With one baby there is nothing to choose, and it draws nothing. */
export function BabyChoice({ babies, value, onChange }: Props) {
  const { dateWords } = useFamily();
  if (babies.length < 2) return null;
  const options = babies.map((baby) => ({ value: baby.id, label: fullBabyLabel(baby, dateWords) }));
  return <SegmentedControl label="Child" options={options} value={value} onChange={onChange} />;
}
