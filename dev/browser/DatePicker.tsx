import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { useState } from 'react';

import { Button } from '../../src/components/Button';
import { Sheet } from '../../src/components/Sheet';
import type { DatePickerProps } from '../../src/services/device/DatePicker';
import { radius, space, tints } from '../../src/styles/tokens';
import { fonts } from '../../src/styles/typography';

const FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({ title, mode, value, onPick, onCancel }: DatePickerProps) {
  const [text, setText] = useState(lightFormat(value, FORMATS[mode]));
  const chosen = parse(text, FORMATS[mode], value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        aria-label={`Pick a ${mode}`}
        type={mode}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={inputStyle}
      />
      <Button label="Done" disabled={!isValid(chosen)} onPress={() => onPick(chosen)} />
    </Sheet>
  );
}

const inputStyle = {
  padding: space.md,
  border: `2px solid ${tints.teal.border}`,
  borderRadius: radius.field,
  font: `16px ${fonts.regular}`,
};
