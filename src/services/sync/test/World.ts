import { isUuid } from '@plumlet/core/records/fields';
import { ALL_KINDS, rulesOf } from '@plumlet/core/records/kinds';

import { inTransaction } from '../../../../server/database/transactions';
import { createSpace } from '../../../../server/records/spaces';
import { LEDGER_ROOT } from '../../../../server/files/keys';
import { finishRestore } from '../../../../server/restore/finishRestore';
import { Dice } from './Dice';
import { EditLog } from './EditLog';
import { SimulatedPhone } from './SimulatedPhone';
import { Witness } from './Witness';
import { writeSomething } from './writes';

const STEPS = 70;
const DAY_MS = 86_400_000;
const BACKED_UP = ['users', 'spaces', 'members', 'records', 'files', 'record_files', 'ledger'];
const GENERATED_COLUMNS = ['data_bytes', 'stored_bytes'];

/** Two parents with three phones, and all that one seed does to them. */
export class World {
  witness = new Witness();
  editLog = new EditLog();
  /** The records that a parent began. The server makes the others. */
  createdIds = new Set();
  /** What happened, for reading when a seed fails. */
  story = [];
  /** Pushes that are still somewhere in the network. */
  heldUp = [];
  time = Date.UTC(2026, 2, 23);

  constructor(server, seed) {
    this.server = server;
    this.dice = new Dice(seed);
    // Of every four seeds, one has partings, one a restore, and one both.
    this.hasPartings = seed % 2 === 1;
    this.hasRestore = seed % 4 >= 2;
    // Few kinds to a seed, so that edits often cross.
    this.kinds = [
      ['memory', 'birthStory', 'careEntry'][seed % 3],
      ALL_KINDS[seed % ALL_KINDS.length],
      this.dice.pick(ALL_KINDS),
    ];
  }

  tick = () => (this.time += 60_000);
  query = (sql, values) => this.server.dependencies.pool.query(sql, values);

  async run() {
    const { dice } = this;
    await this.setUp();
    const backupStep = dice.below(STEPS / 2);
    const restoreStep = backupStep + dice.below(STEPS / 2);
    for (let step = 0; step < STEPS; step++) {
      if (this.hasRestore && step === backupStep) await this.backUp();
      if (this.hasRestore && step === restoreStep) await this.restore();
      const phone = dice.pick(this.phones);
      await dice.weighted([
        [14, () => writeSomething(phone)],
        [12, () => phone.syncBadly()],
        [1, () => phone.restart()],
        [2, () => this.deliverHeldUpPush()],
        [this.hasPartings ? 2 : 0, () => (this.areTogether ? this.part() : this.join())],
      ])();
    }
    await this.settle();
  }

  async setUp() {
    const { dice, server } = this;
    await this.empty();
    await server.dependencies.files.removeFolder(LEDGER_ROOT);
    const [ownerId, partnerId] = [await this.addUser(), await this.addUser()];
    const userIds = { owner: ownerId, partner: partnerId, tablet: dice.pick([ownerId, partnerId]) };
    const shift = dice.below(3);
    this.phones = Object.entries(userIds).map(([name, userId], index) => {
      const clockErrorMs = (((index + shift) % 3) - 1) * DAY_MS;
      return new SimulatedPhone(this, { name, userId, clockErrorMs });
    });
    this.story.push(`the tablet is the ${userIds.tablet === ownerId ? 'owner' : 'partner'}'s`);

    for (const phone of this.phones) await phone.signIn();
    await this.phones[0].account.api.post('/family', {});
    await this.join();
    for (const phone of this.phones) await phone.account.sync.records();
  }

  empty() {
    return this.query(
      'DELETE FROM spaces; DELETE FROM users; DELETE FROM ledger; DELETE FROM rate_limits',
    );
  }

  addUser() {
    const id = this.dice.id();
    return inTransaction(this.server.dependencies.pool, async (transaction) => {
      await transaction.query(`INSERT INTO users VALUES ($1, $2, '', 'Sam')`, [id, `${id}@x.test`]);
      await createSpace(transaction, { id, type: 'personal', ownerId: id });
      return id;
    });
  }

  // These two go past the phones, which learn of it whenever they next sync.
  async join() {
    const [owner, partner] = this.phones.map(({ caller }) => caller);
    const { status } = await partner.post('/invites/redeem', (await owner.post('/invites')).body);
    expect(status).toBe(200);
    this.areTogether = true;
    this.story.push('the partner joins');
  }

  async part() {
    const { status } = await this.dice.pick(this.phones).caller.delete('/family/partner');
    expect(status).toBe(200);
    this.areTogether = false;
    this.story.push('the parents part');
  }

  async deliverHeldUpPush() {
    if (this.heldUp.length > 0) this.story.push('a held-up push arrives');
    // One from a phone that hadn't heard of a restore is refused.
    await this.heldUp
      .shift()?.()
      .catch(({ status }) => expect(status).toBe(409));
  }

  /** Copies rows, since copying the database for each seed would take far longer than the seed. */
  async backUp() {
    const copies = BACKED_UP.map(
      (table) => `(SELECT json_agg(t)::text FROM ${table} t) AS ${table}`,
    );
    [this.backup] = (await this.query(`SELECT ${copies.join()}`)).rows;
    this.story.push('the operator backs up');
  }

  /** A removed partner's phone drops the family's records, so the server may have the only copy. */
  async writeOffWhatOnlyTheServerHas() {
    const elsewhere = JSON.parse(this.backup.records ?? '[]');
    for (const phone of this.phones) {
      const records = await phone.records();
      elsewhere.push(...records.filter((record) => this.staysWith(phone.userId, record)));
    }
    const { rows } = await this.query('SELECT id, data FROM records');
    this.witness.writeOff(rows, elsewhere);
  }

  /** False for the family's records on the phone of a partner who may be removed at any time. */
  staysWith(userId, { kind, space, authorId }) {
    // The other parent's memory may leave with them, or be made private.
    if (rulesOf(kind).onlyAuthorEdits) return authorId === userId;
    const mayBeRemoved = this.hasPartings && userId !== this.phones[0].userId;
    return !mayBeRemoved || space === 'personal';
  }

  /** Of one field's edits, those whose latest must show in this user's record. */
  editsThatCount(edits, { userId }, { kind, id }) {
    const isOwn = (edit) => edit.phone.userId === userId;
    const relevant = rulesOf(kind).space === 'personal' ? edits.filter(isOwn) : edits;
    // A version that is sent again doesn't say when each of its fields was edited.
    if (this.hasRestore && relevant.length > 1) return [];
    // Nor which are defaults, in a record that two phones can each begin.
    if (this.hasRestore && !isUuid(id) && relevant[0]?.from) return [];
    // A memory that was made of a former family's record also takes that record's unsent edits.
    if (this.hasPartings && !this.createdIds.has(id)) return [];
    // An edit is kept aside if its record has left the editor's reach.
    const mayBeOutOfReach = this.hasPartings || this.witness.everHidden.has(id);
    const hasOneEditor = rulesOf(kind).space === 'personal' || rulesOf(kind).onlyAuthorEdits;
    return mayBeOutOfReach && !hasOneEditor ? [] : relevant;
  }

  async restore() {
    if (this.hasPartings) await this.writeOffWhatOnlyTheServerHas();
    await this.empty();
    for (const [table, rows] of Object.entries(this.backup).filter(([, rows]) => rows)) {
      const columns = Object.keys(JSON.parse(rows)[0]).filter(
        (name) => !GENERATED_COLUMNS.includes(name),
      );
      await this.query(
        `INSERT INTO ${table} (${columns})
         SELECT ${columns} FROM json_populate_recordset(NULL::${table}, $1)`,
        [rows],
      );
    }
    await finishRestore(this.server.dependencies);
    this.heldUp = [];
    for (const phone of this.phones) await phone.signIn();
    this.story.push('the operator restores');
  }

  /** The network mends. One round sends everything, one what a pull set off, and one spreads it. */
  async settle() {
    for (const phone of [...this.phones, ...this.phones, ...this.phones]) {
      await phone.syncOver((_request, send) => send());
    }
  }
}
