import { json } from 'node:stream/consumers';

import { fingerprintOf } from '../fingerprint';
import { layoutBook } from '../layoutBook';

json(process.stdin).then((journals) => {
  console.log(JSON.stringify(journals.map((journal) => fingerprintOf(layoutBook(journal)))));
});
