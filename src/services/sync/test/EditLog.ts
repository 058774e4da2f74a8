import { changedKeys, fieldsOf } from '@plumlet/core/merge/fields';

/** These have rules beyond "the later edit wins", which `core/merge` tests. */
const WITH_OWN_RULES =
  /^(private|cameAlong|deletedAt|endedOn|restingSince|start|end|feedType|ml|diaper|bornAt|mediaIds|photos|focalPoints)\b/;

/** Every edit of every field, to tell which value each field should end with. */
export class EditLog {
  edits = [];
  deletedIds = new Set();

  sawSave(phone, { kind, id, before, after, updatedAt }) {
    if (!after) return void this.deletedIds.add(id);
    const [from, to] = [fieldsOf(kind, before), fieldsOf(kind, after)];
    for (const key of changedKeys(from, to).filter((each) => !WITH_OWN_RULES.test(each))) {
      this.edits.push({ phone, id, key, updatedAt, from: from.get(key), to: to.get(key) });
    }
  }

  /** The fields that don't hold their latest edit. `thatCount` narrows each field's edits. */
  wrongFieldsOf({ kind, id, data }, thatCount) {
    if (this.deletedIds.has(id)) return [];
    const fields = fieldsOf(kind, data);
    const ofRecord = this.edits.filter((edit) => edit.id === id);
    return [...new Set(ofRecord.map(({ key }) => key))].flatMap((key) => {
      const edits = thatCount(ofRecord.filter((edit) => edit.key === key));
      // Two slow clocks can give two edits one stamp.
      const latest = edits.filter((a) => edits.every((b) => a.updatedAt >= b.updatedAt));
      // A phone needn't send a change that it has itself changed back.
      const isUndoing = (a) => edits.some((b) => b.phone === a.phone && b.from === a.to);
      const isRight = latest.some((edit) => edit.to === fields.get(key) || isUndoing(edit));
      return isRight || edits.length === 0 ? [] : `${id} ${key}`;
    });
  }
}
