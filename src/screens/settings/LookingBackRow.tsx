import { SwitchRow } from '../../components/SwitchRow';
import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useQuickAction } from '../../hooks/useQuickAction';

export function LookingBackRow() {
  const { records } = useAccount();
  const { looksBack = true } = useFamily().settings;
  const choose = useQuickAction((isOn: boolean) =>
    records.update('settings', 'settings', { looksBack: isOn }),
  );
  return (
    <SwitchRow
      icon="hourglass-outline"
      title="Looking back"
      detail="A memory from this day, on Home"
      value={looksBack}
      onChange={choose}
    />
  );
}
