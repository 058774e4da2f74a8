import type { Instant } from '@plumlet/core/calendar/days';
import { stopwatchText } from '@plumlet/core/calendar/wording';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../hooks/useNow';
import { AppText } from './AppText';

type Props = Omit<ComponentProps<typeof AppText>, 'children'> & { since: Instant };

/** The time that has passed since a timer's stored start. */
export function Stopwatch({ since, style, ...text }: Props) {
  const now = useNow();
  return (
    <AppText variant="title" role="timer" style={[styles.digits, style]} {...text}>
      {stopwatchText(now - Date.parse(since))}
    </AppText>
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
