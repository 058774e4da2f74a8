import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PlumletMark } from '../../components/PlumletMark';
import { useFamily } from '../../contexts/FamilyContext';
import type { ColorRole, Colors } from '../../styles/colors';
import { useColors, useStyles } from '../../styles/theme';
import { radius, space } from '../../styles/tokens';

const DISC_SIZE = 60;
const OWNER = { role: 'Started the garden', color: 'lilacAccent' } as const;
const PARTNER = { role: 'Partner', color: 'yellowAccent' } as const;

/** Both parents, with the user first. */
export function Parents({ otherName }: { otherName?: string }) {
  const styles = useStyles(themedStyles);
  const { user, isOwner } = useFamily();
  return (
    <Card tint="teal" style={styles.card}>
      <Parent name={`${user.displayName} (you)`} {...(isOwner ? OWNER : PARTNER)} />
      <View style={styles.plum}>
        <PlumletMark size={44} />
      </View>
      {otherName ? (
        <Parent name={otherName} {...(isOwner ? PARTNER : OWNER)} />
      ) : (
        <PartnerPlaceholder />
      )}
    </Card>
  );
}

function Parent({ name, role, color }: { name: string; role: string; color: ColorRole }) {
  const colors = useColors();
  const styles = useStyles(themedStyles);
  const [initial] = name.toUpperCase();
  return (
    <View style={styles.parent}>
      <View aria-hidden style={[styles.disc, { backgroundColor: colors[color] }]}>
        <AppText variant="title" color="onAccent" allowFontScaling={false}>
          {initial}
        </AppText>
      </View>
      <AppText variant="strong" align="center" numberOfLines={3}>
        {name}
      </AppText>
      <AppText variant="caption" align="center">
        {role}
      </AppText>
    </View>
  );
}

function PartnerPlaceholder() {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.parent}>
      <View style={[styles.disc, styles.empty]}>
        <Icon name="person-outline" color="tealInk" />
      </View>
      <AppText variant="strong" align="center">
        A partner
      </AppText>
      <AppText variant="caption" align="center">
        If you like
      </AppText>
    </View>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    card: { flexDirection: 'row', gap: 0, paddingHorizontal: space.sm },
    parent: { flex: 1 },
    plum: { height: DISC_SIZE, justifyContent: 'flex-end' },
    disc: {
      width: DISC_SIZE,
      height: DISC_SIZE,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      marginBottom: space.sm,
      borderRadius: radius.round,
    },
    empty: {
      borderWidth: 1.5,
      borderStyle: 'dashed',
      borderColor: colors.tealInk,
      backgroundColor: colors.surface,
    },
  });
