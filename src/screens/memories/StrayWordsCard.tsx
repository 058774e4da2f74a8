import type { StrayWords } from '@plumlet/core/family/chapterDetails';
import { chapterDetailsId } from '@plumlet/core/records/ids';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAccount } from '../../contexts/AccountContext';
import { fonts } from '../../styles/typography';

export function StrayWordsCard({ chapterId, label, text }: StrayWords) {
  const { records } = useAccount();
  const [isRemoving, setRemoving] = useState(false);
  const remove = () =>
    records.update('chapterDetails', chapterDetailsId(chapterId), { title: '', opening: '' });

  return (
    <Card tint="violet" style={styles.card}>
      <AppText variant="caption">Written for “{label}”, before the dates changed</AppText>
      <AppText variant="lead" selectable style={styles.words}>
        {text}
      </AppText>
      <Button tone="quiet" label="Remove these words" onPress={() => setRemoving(true)} />
      {isRemoving && (
        <ConfirmSheet
          title="Remove these words?"
          message="They go from the journal for good."
          confirmLabel="Remove"
          onConfirm={remove}
          onClose={() => setRemoving(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  words: { fontFamily: fonts.serifItalic },
});
