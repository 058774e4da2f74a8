import { Notice } from '../../components/Notice';

export function ClearedNotice({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Notice tint="yellow">
      {`We no longer have a copy of ${count} of the photos that you chose. Choose them again, and your ticks and dates come back.`}
    </Notice>
  );
}
