import { Icon } from './Icon';
import { Row, type RowProps } from './Row';
import { Tappable } from './Tappable';

interface Props extends Pick<RowProps, 'title' | 'detail' | 'leading'> {
  isChosen: boolean;
  onPress: () => void;
}

/** One of a list of choices. Put the list in a view with the role `radiogroup`. */
export function RadioRow({ isChosen, onPress, ...row }: Props) {
  const mark = (
    <Icon
      name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
      color={isChosen ? 'action' : 'muted'}
    />
  );
  return (
    <Tappable
      role="radio"
      aria-label={row.title}
      aria-checked={isChosen}
      accessibilityHint={row.detail}
      onPress={() => onPress()}
    >
      <Row {...row} trailing={mark} />
    </Tappable>
  );
}
