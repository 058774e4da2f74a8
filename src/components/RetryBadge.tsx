import { filesOf } from '@plumlet/core/records/memory';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../contexts/AccountContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useFailedUploads } from '../hooks/useFailedUploads';
import { useQuickAction } from '../hooks/useQuickAction';
import { backUpAgain } from '../services/journal/backup';
import { ATTEMPTS_BEFORE_BADGE } from '../services/media/UploadQueue';
import type { Colors } from '../styles/colors';
import { useStyles } from '../styles/theme';
import { radius, space, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  stories: Parameters<typeof filesOf>[0][];
  /** For a story's own screen, which has room to say why. */
  givesReason?: boolean;
}

/** Shows only while the upload of one of these stories' files keeps failing. */
export function RetryBadge({ stories, givesReason }: Props) {
  const styles = useStyles(themedStyles);
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const fileIds = () => stories.flatMap(filesOf).map(({ id }) => id);
  const backUp = useQuickAction(async () => {
    await account.uploads.stopWaitingForWifi(fileIds());
    await backUpAgain(account);
  });
  const failed = useFailedUploads(ATTEMPTS_BEFORE_BADGE);
  const failure = failed.find(({ id }) => fileIds().includes(id));
  if (!failure) return null;

  function retry() {
    showSnackbar('Trying again. It’s safe on this phone meanwhile.');
    backUp();
  }

  return (
    <Tappable onPress={retry} style={styles.target}>
      <View style={styles.badge}>
        <Icon name="refresh" size={16} color="pinkInk" />
        <AppText variant="caption" color="pinkInk" style={styles.words}>
          Not backed up yet · Retry
        </AppText>
      </View>
      {givesReason && <AppText variant="caption">{failure.problem}</AppText>}
    </Tappable>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    target: {
      minHeight: TOUCH_SIZE,
      alignSelf: 'flex-start',
      alignItems: 'flex-start',
      gap: space.xs,
      justifyContent: 'center',
    },
    badge: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xs,
      paddingHorizontal: space.md,
      paddingVertical: space.xs + 2,
      borderWidth: 1,
      borderRadius: radius.card,
      borderColor: colors.pinkBorder,
      backgroundColor: colors.pinkFill,
    },
    words: { flexShrink: 1 },
  });
