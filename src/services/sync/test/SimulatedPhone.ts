import { changesBetween } from '@plumlet/core/merge/fields';

import { startSession } from '../../../../server/accounts/sessions';
import { Caller } from '../../../../server/test/Caller';
import { ApiFailure } from '../../api/ApiFailure';
import { readRawRecord } from '../../store/rawRecord';
import { selectRecords } from '../../store/storedRecord';
import { prepareClip } from '../../test/clips';
import { answering, losingReplies, offline, online, TestPhone } from '../../test/TestPhone';
import { addRecording } from './restoreSteps';
import { writeSomething } from './writes';

/** A phone with a wrong clock and a bad connection, whose saves and replies the witness sees. */
export class SimulatedPhone extends TestPhone {
  /** The record that is open in the editor, as it was when opened. */
  editing = null;

  constructor(world, { name, userId, clockErrorMs }) {
    super(world.server.url);
    Object.assign(this, { world, name, userId, clockErrorMs });
    this.services.newId = world.dice.id;
  }

  /** Skips the password, whose hash would take most of a run's time. */
  async signIn() {
    await this.account?.close();
    const token = await startSession(this.world.server.dependencies.pool, this.userId);
    this.caller = new Caller(this.services.apiUrl, { token });
    await this.session.begin({ token, user: { id: this.userId } });
    await this.account.database.query('PRAGMA synchronous = OFF');
  }

  async records() {
    const records = await selectRecords(
      this.account.database,
      'WHERE data IS NOT NULL ORDER BY id',
    );
    return records.map(({ childId: _childId, happenedAt: _, rejection, ...rest }) =>
      rejection ? { ...rest, rejection } : rest,
    );
  }

  /** Saves `data` over a record as the parent saw it. */
  async write({ kind, id, data: base }, data) {
    const { world, account } = this;
    const clock = jest.spyOn(Date, 'now').mockReturnValue(world.tick() + this.clockErrorMs);
    await account.records.save({ kind, id, data, base }).finally(() => clock.mockRestore());

    const updatedAt = (await readRawRecord(account.database, id)).updated_at;
    const save = { kind, id, before: base, after: data, updatedAt };
    world.witness.sawSave(this.userId, save);
    world.editLog.sawSave(this, save);
    const what = data ? JSON.stringify(changesBetween(base, data)) : 'gone';
    this.tell(`saves ${kind} ${id.slice(0, 8)} as ${what} at ${updatedAt}`);
  }

  addRecording = () => addRecording(this);

  addClip = async () => this.account.media.addPhoto(await prepareClip(this));

  async syncOver(network) {
    this.network = async (request, send) => {
      const isJson = request.responseType !== 'stream';
      const witnessedSend = async () => {
        const reply = await send();
        if (isJson) this.world.witness.sawReply(this.userId, reply.data);
        return reply;
      };
      return network(request, witnessedSend);
    };
    await this.account.uploads.retryAll();
    await this.account.sync.backUp();
  }

  async syncBadly() {
    await this.syncOver((request, send) => {
      const [fault, network] = this.world.dice.weighted(this.faults(request));
      this.tell(`${request.url}: ${fault}`);
      return network(request, send);
    }).catch((error) => {
      if (!(error instanceof ApiFailure) || error.code) throw error;
    });
  }

  faults({ url }) {
    const usual = [
      [24, ['fine', online]],
      [2, ['offline', offline]],
      [3, ['reply lost', losingReplies]],
      [1, ['503 before the server', answering(503)]],
      [1, ['502 after it', (request, send) => send().then(() => answering(502)(request))]],
      [3, ['edit in flight', (_, send) => send().finally(() => writeSomething(this))]],
    ];
    if (url !== '/sync/push') return usual;

    const holdUp = (send) => this.world.heldUp.push(send);
    return [
      ...usual,
      [2, ['sent twice', (_, send) => send().then(send)]],
      [2, ['repeated later', (_, send) => send().finally(() => holdUp(send))]],
      [1, ['arrives later', (request, send) => offline(request).finally(() => holdUp(send))]],
    ];
  }

  tell(what) {
    this.world.story.push(`${this.name} ${what}`);
  }
}
