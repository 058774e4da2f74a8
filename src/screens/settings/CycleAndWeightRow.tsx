import { useAccount } from '../../contexts/AccountContext';
import { useFamily } from '../../contexts/FamilyContext';
import { useQuickAction } from '../../hooks/useQuickAction';
import { CycleAndWeightSwitch } from '../cycle/CycleAndWeightSwitch';

export function CycleAndWeightRow() {
  const { records } = useAccount();
  const choose = useQuickAction((showsCycleAndWeight: boolean) =>
    records.update('settings', 'settings', { showsCycleAndWeight }),
  );
  return <CycleAndWeightSwitch value={useFamily().showsCycleAndWeight} onChange={choose} />;
}
