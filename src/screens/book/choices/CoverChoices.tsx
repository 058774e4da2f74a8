import { photosOn } from '@plumlet/core/book/checkVolume';
import { DEFAULT_DEDICATION } from '@plumlet/core/book/pages/titles';
import { THEMES } from '@plumlet/core/book/themes';
import type { Volume } from '@plumlet/core/book/types';
import { BOOK_THEMES, type BookDraft } from '@plumlet/core/records/bookDraft';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/Field';
import { Row } from '../../../components/Row';
import { Tappable } from '../../../components/Tappable';
import { shadows, type Colors } from '../../../styles/colors';
import { useStyles } from '../../../styles/theme';
import { radius, space } from '../../../styles/tokens';
import { PagePicture } from '../PagePicture';
import { useEditBookDraft } from '../useBook';

const THEME_NAMES = { garden: 'Garden', plum: 'Plum', sunshine: 'Sunshine' };

export function FrontCover({ volume: { cover, title } }: { volume: Volume }) {
  const styles = useStyles(themedStyles);
  const { height } = useWindowDimensions();
  return (
    <View style={styles.backdrop}>
      <View accessible role="img" aria-label={`The cover, ${title}`} style={styles.book}>
        <PagePicture canvas={cover} view={cover.front} width={height * 0.29} />
      </View>
    </View>
  );
}

export function CoverChoices({ volume, draft }: { volume: Volume; draft: BookDraft }) {
  const styles = useStyles(themedStyles);
  const navigation = useNavigation();
  const editBookDraft = useEditBookDraft();
  const hasPhoto = photosOn(volume.cover).length > 0;

  return (
    <>
      <Field label="Colours">
        <View role="radiogroup" aria-label="Colours" style={styles.themes}>
          {BOOK_THEMES.map((theme) => {
            const { sky, accent, rule, wave } = THEMES[theme];
            const isChosen = theme === (draft.theme ?? 'garden');
            return (
              <Tappable
                key={theme}
                role="radio"
                aria-checked={isChosen}
                onPress={() => editBookDraft((latest) => ({ ...latest, theme }))}
                style={[styles.theme, { backgroundColor: sky }, isChosen && styles.chosen]}
              >
                <View style={styles.dots}>
                  {[accent, wave, rule].map((backgroundColor) => (
                    <View key={backgroundColor} style={[styles.dot, { backgroundColor }]} />
                  ))}
                </View>
                <AppText variant="label" color="onBook">
                  {THEME_NAMES[theme]}
                </AppText>
              </Tappable>
            );
          })}
        </View>
      </Field>
      <Card padding="rows">
        <Row
          icon={hasPhoto ? 'image-outline' : 'leaf-outline'}
          title="Picture"
          detail={hasPhoto ? 'One of your photos' : 'Your garden'}
          onPress={() => navigation.navigate('BookCoverPhoto')}
        />
        <Row
          icon="text-outline"
          tint="violet"
          title="Title"
          detail={volume.title}
          onPress={() => navigation.navigate('BookWords')}
        />
        <Row
          icon="heart-outline"
          tint="pink"
          title="Dedication"
          detail={draft.dedication || DEFAULT_DEDICATION}
          lines={2}
          onPress={() => navigation.navigate('BookWords')}
        />
      </Card>
    </>
  );
}

const themedStyles = (colors: Colors) =>
  StyleSheet.create({
    backdrop: {
      flexGrow: 1,
      justifyContent: 'center',
      alignItems: 'center',
      paddingVertical: space.gutter,
      backgroundColor: colors.violetFill,
    },
    book: { boxShadow: shadows(colors).book },
    themes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    theme: {
      flexGrow: 1,
      minWidth: 80,
      alignItems: 'center',
      gap: space.xs,
      paddingVertical: space.md,
      borderWidth: 2,
      borderRadius: radius.tile,
      borderColor: colors.hairline,
    },
    // Set apart, since at night the ring is as pale as the swatch.
    chosen: {
      outlineWidth: 2,
      outlineOffset: 1,
      outlineStyle: 'solid',
      outlineColor: colors.action,
    },
    dots: { flexDirection: 'row', gap: space.xs },
    dot: { width: 16, height: 16, borderRadius: radius.round },
  });
