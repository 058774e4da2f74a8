import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services/device/DatePicker';
import type { Colors } from '../../src/styles/colors';
import { useStyles } from '../../src/styles/theme';
import { radius, space } from '../../src/styles/tokens';
import { fonts } from '../../src/styles/typography';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({ title, mode, value, onPick, onCancel }: DatePickerProps) {
  const styles = useStyles(themedStyles);
  const [text, setText] = useState(lightFormat(value, FORMATS[mode]));
  const chosen = parse(text, FORMATS[mode], value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={`Pick a ${mode}`}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={styles.input}
      />
      <Button label="Done" disabled={!isValid(chosen)} onPress={() => onPick(chosen)} />
    </Sheet>
  );
}

const themedStyles = (colors: Colors) => ({
  input: {
    padding: space.md,
    border: `2px solid ${colors.tealBorder}`,
    borderRadius: radius.field,
    background: colors.field,
    color: colors.ink,
    font: `16px ${fonts.regular}`,
  },
});
