import { headingOfLines } from '@plumlet/core/records/addedLines';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { factLine, rejectionText } from '../../components/entries/byline';
import { IconButton } from '../../components/IconButton';
import { KeptCopyNotice } from '../../components/KeptCopyNotice';
import { Notice } from '../../components/Notice';
import { useFamily } from '../../contexts/FamilyContext';
import type { StoredRecord } from '../../services/store/storedRecord';
import type { Colors } from '../../styles/colors';
import { useStyles } from '../../styles/theme';
import { radius, space, TOUCH_SIZE } from '../../styles/tokens';
import { fonts } from '../../styles/typography';

interface Props {
  lines: StoredRecord<'addedLines'>;
  onEdit: () => void;
}

export function LinesCard({ lines: { id, authorId, rejection, data }, onEdit }: Props) {
  const styles = useStyles(themedStyles);
  const { user, family } = useFamily();
  return (
    <>
      <View style={styles.card}>
        <AppText variant="eyebrow" color="violetInk" style={styles.heading}>
          {factLine(headingOfLines(authorId, family?.members ?? []), data.private && 'Only you')}
        </AppText>
        <AppText variant="lead" selectable style={styles.words}>
          {data.text}
        </AppText>
        {authorId === user.id && (
          <View style={styles.edit}>
            <IconButton
              icon="create-outline"
              label="Edit your lines"
              color="violetInk"
              onPress={onEdit}
            />
          </View>
        )}
      </View>
      {rejection ? (
        <Notice tint="pink" icon="cloud-offline-outline">
          {rejectionText(rejection)}
        </Notice>
      ) : null}
      <KeptCopyNotice recordId={id} />
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: {
      gap: space.sm,
      padding: space.lg,
      borderRadius: radius.tile,
      backgroundColor: colors.violetFill,
    },
    heading: { marginRight: TOUCH_SIZE - space.lg },
    words: { fontFamily: fonts.serifItalic },
    edit: { position: 'absolute', top: 0, right: 0 },
  });
