import type { Baby } from '@plumlet/core/care/babies';

import { Segments } from '../../components/Segments';

interface Props {
  babies: Baby[];
  value: string;
  onChange: (childId: string) => void;
}

/** Whose log or entry this is. With one baby there is nothing to choose, and it draws nothing. */
export function BabyChoice({ babies, value, onChange }: Props) {
  if (babies.length < 2) return null;
  const options = babies.map(({ id, label }) => ({ value: id, label }));
  return <Segments label="Child" options={options} value={value} onChange={onChange} />;
}
