import { dayOf, timeOf } from '@plumlet/core/calendar/days';
import { friendlyDate } from '@plumlet/core/calendar/wording';
import { ageLabel } from '@plumlet/core/family/ageLabel';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFamily } from '../../contexts/FamilyContext';
import type { TimelineEntry } from '../../services/journal/timeline';
import { colors, radius, tints } from '../../styles/tokens';
import { Icon } from '../Icon';
import { PhotoView } from '../PhotoView';
import { Row } from '../Row';
import { TINTED_ICON_SIZE } from '../TintedIcon';
import { summarize } from './summarize';

interface Props {
  entry: TimelineEntry;
  /** False under a heading that already names the day. */
  showsDay?: boolean;
}

export function EntryRow({ entry, showsDay = true }: Props) {
  const navigation = useNavigation();
  const { dates, today } = useFamily();
  const { photoId, special, open, ...summary } = summarize(entry);
  const happenedAt = entry.happenedAt ?? today;
  const isPrivate = entry.space === 'personal';

  const facts = [
    showsDay && friendlyDate(dayOf(happenedAt), today),
    showsDay && entry.kind === 'memory' ? ageLabel(dates, dayOf(happenedAt)) : timeOf(happenedAt),
    isPrivate && 'Only you',
  ];
  return (
    <Row
      {...summary}
      detail={
        entry.rejection
          ? `Only on this phone: ${entry.rejection}`
          : facts.filter(Boolean).join(' · ')
      }
      lines={2}
      leading={photoId ? <PhotoView id={photoId} style={styles.photo} /> : undefined}
      trailing={
        <>
          {special && <Icon name="sparkles" label="Special" size={18} color={tints.yellow.text} />}
          {isPrivate && (
            <Icon name="lock-closed" label="Private" size={16} color={colors.secondary} />
          )}
        </>
      }
      onPress={() => open(navigation)}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: TINTED_ICON_SIZE, height: TINTED_ICON_SIZE, borderRadius: radius.field },
});
