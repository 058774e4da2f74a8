import { codeField, emailField } from './account';

it.each([' 1234 5678\n', '1234-5678', '1234–5678.', '\u200e1234\u00a05678', '１２３４５６７８'])(
  'reads the code in %j',
  (typed) => {
    expect(codeField().validateSync(typed)).toBe('12345678');
  },
);

it('says how long a code is when a digit is missing', () => {
  expect(() => codeField().validateSync('1234 567')).toThrow('The code has 8 digits');
});

it('reads an address with capitals and a space after it', () => {
  expect(emailField().validateSync('Sam.Jones@Example.com ')).toBe('sam.jones@example.com');
});
