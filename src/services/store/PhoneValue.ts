import type { Queryable, Topic, Transaction } from './Database';

/**
 * A named value in an account's database that never syncs, such as a draft. A value with a
 * `mediaIds` list keeps those files on the phone, and a draft's photos keep their clips.
 */
export class PhoneValue<Value> {
  readonly topic: Topic;

  constructor(readonly name: string) {
    this.topic = `value:${name}`;
  }

  async read(database: Queryable): Promise<Value | null> {
    const [row] = await database.query<{ value: string }>(
      'SELECT value FROM phone_values WHERE name = ?',
      [this.name],
    );
    return row ? (JSON.parse(row.value) as Value) : null;
  }

  async write(transaction: Transaction, value: Value) {
    const changed = await transaction.query(
      `INSERT INTO phone_values VALUES (?, ?)
       ON CONFLICT DO UPDATE SET value = excluded.value WHERE value <> excluded.value
       RETURNING name`,
      [this.name, JSON.stringify(value)],
    );
    if (changed.length > 0) transaction.announce(this.topic);
  }

  async clear(transaction: Transaction) {
    await transaction.query('DELETE FROM phone_values WHERE name = ?', [this.name]);
    transaction.announce(this.topic);
  }
}
