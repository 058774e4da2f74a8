import { colors, tints } from '../../styles/tokens';
import { Icon } from '../Icon';

export function EntryMarks({ isSpecial, isPrivate }: { isSpecial?: boolean; isPrivate: boolean }) {
  return (
    <>
      {isSpecial && <Icon name="sparkles" label="Special" size={18} color={tints.yellow.text} />}
      {isPrivate && <Icon name="lock-closed" label="Private" size={16} color={colors.secondary} />}
    </>
  );
}
