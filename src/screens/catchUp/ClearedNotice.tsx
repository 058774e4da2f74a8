import { Notice } from '../../components/Notice';

export function ClearedNotice({ count }: { count: number }) {
  if (count === 0) return null;
  return (
    <Notice tint="yellow">
      {`Your phone has cleared our copy of ${count} of the photos that you chose. Choose them again, and your ticks and dates come back.`}
    </Notice>
  );
}
