import { StyleSheet, View } from 'react-native';

import { useAccount } from '../contexts/AccountContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useFailedUploads } from '../hooks/useFailedUploads';
import { backUpAgain } from '../services/journal/backup';
import { problemText } from '../services/problemText';
import { radius, space, tints, TOUCH_SIZE } from '../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** Shows only while the upload of one of these files keeps failing. */
export function RetryBadge({ mediaIds }: { mediaIds: string[] }) {
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const failed = useFailedUploads();
  if (!failed.some(({ id }) => mediaIds.includes(id))) return null;

  function retry() {
    showSnackbar('Trying again. It’s safe on this phone meanwhile.');
    backUpAgain(account).catch((error: unknown) => showSnackbar(problemText(error)));
  }

  return (
    <Tappable onPress={retry} style={styles.target}>
      <View style={styles.badge}>
        <Icon name="refresh" size={16} color={tints.pink.text} />
        <AppText variant="caption" color={tints.pink.text} style={styles.words}>
          Not backed up yet · Retry
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, alignSelf: 'flex-start', justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + 2,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: tints.pink.border,
    backgroundColor: tints.pink.fill,
  },
  words: { flexShrink: 1 },
});
