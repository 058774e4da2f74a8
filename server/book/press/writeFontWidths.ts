import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { measureFonts } from './fontWidths';

// `npm run book:widths`, after a font or the emoji set is updated.

const TABLE = path.join(__dirname, '../../../core/book/text/fontWidths.json');

writeFileSync(TABLE, `${JSON.stringify(measureFonts())}\n`);
