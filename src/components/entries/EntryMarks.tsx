import { Icon } from '../Icon';

export function EntryMarks({ isSpecial, isPrivate }: { isSpecial?: boolean; isPrivate: boolean }) {
  return (
    <>
      {isSpecial && <Icon name="sparkles" label="Special" size={18} color="yellowInk" />}
      {isPrivate && <Icon name="lock-closed" label="Private" size={16} color="secondaryInk" />}
    </>
  );
}
