import { copyFileSync, existsSync } from 'node:fs';

import Sqlite from 'libsql';

/** Real SQLite, less the work that thousands of test phones would repeat. */
export class QuickSqlite extends Sqlite {
  statements = new Map();

  constructor(file) {
    // The app's own migrations made this, when the run began.
    if (!existsSync(file)) copyFileSync(process.env.TEST_PHONE_TEMPLATE, file);
    super(file);
    // No test cuts the power, so a commit needn't wait for the disk.
    this.exec('PRAGMA synchronous = OFF');
  }

  prepare(sql) {
    if (!this.statements.has(sql)) this.statements.set(sql, super.prepare(sql));
    return this.statements.get(sql);
  }
}
