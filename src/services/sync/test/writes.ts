import { cycleDayId } from '@plumlet/core/records/kinds';
import { aBirthStory, aCareEntry, aCycleDay, aMemory } from '@plumlet/core/test/builders';

import { presentFamily } from '../../family/changeFamily';

/** Makes one of the saves that the app's screens allow. */
export async function writeSomething(phone) {
  if (!(await presentFamily(phone.account))) return;
  const { dice, witness } = phone.world;
  const [word, opened] = [witness.newWord(), phone.editing];
  phone.editing = null;
  if (opened) return phone.write(opened, { ...opened.data, text: word });

  const records = await phone.records();
  const ofKind = (...kinds) => records.filter(({ kind }) => kinds.includes(kind));
  const own = (...kinds) => ofKind(...kinds).filter(({ authorId }) => authorId === phone.userId);
  const fresh = (kind) => ({ kind, id: dice.id() });
  const fixed = (kind, id = kind) => records.find((record) => record.id === id) ?? { kind, id };
  const memories = own('memory').filter(({ data }) => !data.deletedAt);
  const somePhotos = async () => (dice.oneIn(6) ? [(await phone.addPhoto()).id] : []);

  function editOneOf(candidates, fieldsFor) {
    const record = dice.pick(candidates);
    const fields = record && fieldsFor(record.data);
    return record && phone.write(record, fields && { ...record.data, ...fields });
  }

  async function addMemory() {
    const fields = { text: word, private: dice.oneIn(3), mediaIds: await somePhotos() };
    return phone.write(fresh('memory'), aMemory(fields));
  }

  async function writeBirthStory() {
    const story = fixed('birthStory');
    const kept = (story.data?.mediaIds ?? []).filter(() => !dice.oneIn(4));
    const mediaIds = [...kept, ...(await somePhotos())];
    return phone.write(story, aBirthStory({ text: word, mediaIds }));
  }

  const careEntry = () => aCareEntry({ note: word, private: dice.oneIn(4) });
  const flipPrivate = (data) => ({ private: !data.private });
  const flipDeleted = (data) => ({ deletedAt: data.deletedAt ? null : data.occurredAt });
  const cycleDay = aCycleDay({ note: word });

  return dice.weighted([
    [3, addMemory],
    [6, () => editOneOf(memories, () => ({ text: word }))],
    [2, () => void (phone.editing = dice.pick([...memories, ...ofKind('birthStory')]))],
    [4, () => editOneOf([...memories, ...own('careEntry')], flipPrivate)],
    [2, () => editOneOf(own('memory'), flipDeleted)],
    [3, writeBirthStory],
    [2, () => phone.write(fresh('careEntry'), careEntry())],
    [3, () => editOneOf(ofKind('careEntry'), () => ({ note: word }))],
    [1, () => editOneOf(ofKind('careEntry'), () => null)],
    [1, () => phone.write(fixed('babyName'), { name: word })],
    [1, () => phone.write(fixed('cycleDay', cycleDayId(cycleDay.date)), cycleDay)],
  ])();
}
