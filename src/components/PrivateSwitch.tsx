import { Card } from './Card';
import { SwitchRow } from './SwitchRow';

export function PrivateSwitch({
  value,
  onChange,
}: {
  value: boolean;
  onChange: (isPrivate: boolean) => void;
}) {
  return (
    <Card padding="rows">
      <SwitchRow
        icon="lock-closed-outline"
        tint="pink"
        title="Private"
        detail="Only you can see it"
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
