import type { Unit } from './measures';

/** Its message tells the parent what to change. */
export class MeasurementProblem extends Error {}

export interface Amount {
  value: number;
  unit: Unit;
}

// Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer and full-width digits.
const ZEROS = [...'٠۰०০੦૦୦௦౦೦൦๐໐༠၀០０'].map((zero) => zero.charCodeAt(0));

function westernDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

const normalize = (typed: string) =>
  [...typed.trim().toLowerCase()]
    .map(westernDigit)
    .join('')
    .replace(/([a-z])\./g, '$1 ')
    .replace(/\s*[.,٫．，]\s*/g, '.')
    .replace(/(\d)[\s'’٬](?=\d{3}(?!\d))/g, '$1');

const NOT_A_NUMBER = 'Use digits, with a point or a comma for decimals';

/** Reads "3,45", "3450 g" or "7 lb 8 oz". A bare number is in the first of `units`. */
export function typedAmounts(typed: string, units: [Unit, ...Unit[]]): Amount[] {
  const text = normalize(typed);
  if (/^[^\d.]|[/¼½¾]/.test(text)) throw new MeasurementProblem(NOT_A_NUMBER);
  if (/\d\s+\d/.test(text)) {
    throw new MeasurementProblem('There is a space in the number. Use a point for decimals');
  }

  return [...text.replace(/\s/g, '').matchAll(/([\d.]+)([^\d.]*)/g)].map((match) => {
    const [, digits = '', spelling] = match;
    const unit = spelling ? units.find(({ spellings }) => spellings.includes(spelling)) : units[0];
    if (!unit) throw new MeasurementProblem(`Enter just the number, in ${units[0].symbol}`);
    return { value: numberFrom(digits, unit), unit };
  });
}

function numberFrom(digits: string, unit: Unit): number {
  if (digits === '.') throw new MeasurementProblem(NOT_A_NUMBER);
  if (digits.split('.').length > 2) {
    throw new MeasurementProblem('The number has more than one point or comma');
  }
  // Only units that are counted whole, such as grams, run into thousands.
  if (unit.step === 1 && /^[1-9]\d{0,2}\.\d{3}$/.test(digits)) {
    throw new MeasurementProblem(
      'The point or comma could mean thousands or decimals. Enter a whole number',
    );
  }
  return Number(digits);
}
