import { TEXT_LIMITS } from '@plumlet/core/records/fields';
import type { ReactNode } from 'react';

import { DraftNote } from '../../components/DraftNote';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { Attachments } from './Attachments';
import { DateNotice } from './DateNotice';
import { DateQuestion } from './DateQuestion';
import { FirstChips } from './FirstChips';
import { MemoryDetails } from './MemoryDetails';
import { PromptOffer } from './PromptOffer';
import type { MemoryForm } from './useMemoryForm';

export interface LayoutProps {
  form: MemoryForm;
  bar: ReactNode;
  /** Shown above the fields. */
  children: ReactNode;
}

/** The editor for a photo, a voice note or a moment. */
export function NoteLayout({ form, bar, children }: LayoutProps) {
  const { type, text } = form.values;
  const isMoment = type === 'moment';
  const startsWithText = isMoment && !form.isForFirst;
  const titleField = (
    <>
      <TextField label="Title" maxLength={TEXT_LIMITS.title} {...form.textField('title')} />
      {form.offersIdeas && (isMoment || form.isForFirst) && <FirstChips form={form} />}
    </>
  );

  return (
    <Screen bar={bar}>
      {children}
      <Attachments form={form} />
      {/* After a try to save, the bar asks. */}
      {!form.field('dateSource').error && <DateQuestion form={form} />}
      <DateNotice form={form} />
      {!startsWithText && titleField}
      <TextField
        label={type === 'voice' ? 'What are we hearing?' : 'What happened?'}
        multiline
        autoFocus={startsWithText && !text}
        placeholder={isMoment ? 'A line or two is plenty' : undefined}
        {...form.textField('text')}
      />
      {startsWithText && titleField}
      {form.offersIdeas && <PromptOffer chapter={form.chapter} />}
      <MemoryDetails form={form} />
      <DraftNote draft={form.draft} />
    </Screen>
  );
}
