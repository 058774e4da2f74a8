import { rulesOf } from '@plumlet/core/records/kinds';

import { presentFamily } from '../../family/changeFamily';
import { BLANKS, FIELD_EDITS } from './fieldEdits';

const NEVER_DELETED = ['child', 'chapterDetails', 'settings', 'bookDraft'];

/** Makes one save, or opens a form whose save comes later. */
export async function writeSomething(phone) {
  if (!(await presentFamily(phone.account))) return;
  const { dice, kinds } = phone.world;
  const opened = phone.editing;
  phone.editing = null;
  if (opened) return edit(phone, opened);

  const kind = dice.pick(kinds);
  const record = dice.pick(
    (await phone.records()).filter((each) => each.kind === kind && mayEdit(phone, each)),
  );
  if (!record) return create(phone, kind);
  return dice.weighted([
    [14, () => edit(phone, record)],
    [3, () => void (phone.editing = record)],
    [BLANKS[kind].id ? 0 : 2, () => create(phone, kind)],
    [NEVER_DELETED.includes(kind) ? 0 : 1, () => phone.write(record, null)],
  ])();
}

function mayEdit({ userId }, { kind, space, authorId }) {
  const rules = rulesOf(kind);
  const isFromFormerFamily = rules.space === 'shared' && space === 'personal';
  return !isFromFormerFamily && (!rules.onlyAuthorEdits || authorId === userId);
}

function create(phone, kind) {
  const { id = phone.world.dice.id(), data } = BLANKS[kind];
  phone.world.createdIds.add(id);
  return edit(phone, { kind, id, data, authorId: phone.userId });
}

async function edit(phone, record) {
  const { dice } = phone.world;
  const names = editableFields(phone, record);
  let { data } = record;
  do {
    const name = dice.pick(names);
    data = { ...data, ...(await FIELD_EDITS[record.kind][name](name, data, phone)) };
  } while (dice.oneIn(3));
  return phone.write(record, data);
}

/** Words, photos and privacy come up more often, since the most is at stake in them. */
function editableFields({ userId }, { kind, data, authorId }) {
  if (data.deletedAt) return ['deletedAt'];
  return Object.keys(FIELD_EDITS[kind])
    .filter((name) => FIELD_EDITS[kind][name] && (name !== 'private' || authorId === userId))
    .flatMap((name) =>
      ['text', 'note', 'mediaIds', 'private'].includes(name) ? [name, name, name] : name,
    );
}
