import type { AnyObjectSchema, InferType } from 'yup';

/** A record's fields, those that only a newer app knows included. */
export type AnyData = Record<string, unknown>;

/** How two edits of one field merge. For a field with no rule, the later edit wins. */
export type MergeRule =
  /** The later edit wins, and the other's words are kept for their writer. */
  | 'words'
  /** Each item merges by itself. An item is a string, or has an `id`. */
  | 'list'
  /** A list whose order the parent chose. */
  | 'orderedList'
  /** A timer's end. Of two stops, the earlier is the true one. */
  | 'stop'
  /** Only an edit that has seen the whole record as it is can clear it. */
  | 'sticky';

export interface KindRules<Data = AnyData> {
  /** Forms and the server both check it. */
  schema: AnyObjectSchema;
  space: 'shared' | 'sharedUnlessPrivate' | 'personal';
  /** `data` is null for a tombstone. */
  isId(this: void, id: string, data: Data | null): boolean;
  /** Otherwise either parent can change a shared one. */
  onlyAuthorEdits?: true;
  /** It holds photos, clips or a recording, which `filesOf` lists. */
  hasFiles?: true;
  /** The field that says when it happened. */
  date?: keyof Data;
  /** What the timeline's filter calls it. Without one, it is not in the timeline. */
  entryType?(this: void, data: Data): string | null;
  merge: { [Name in keyof Data]?: MergeRule };
  /** Makes fields agree again that were merged from two versions. */
  reconcile?(this: void, merged: Data, later: Data, earlier: Data): Data;
  /** An imported version never replaces one that was typed or deleted. */
  isImported?(this: void, data: Data): boolean;
  /** The title of the private memory that keeps words which lost a merge. */
  keptAs?: string;
}

/** Checks a kind's rules against the fields of its schema. */
export const defineKind = <Schema extends AnyObjectSchema>(
  rules: { schema: Schema } & Omit<KindRules<InferType<Schema>>, 'schema'>,
) => rules;
