import { formatNameOf } from '@plumlet/core/book/design';
import { FORMATS, POINTS_PER_INCH } from '@plumlet/core/book/printProfile';
import { THEMES } from '@plumlet/core/book/themes';
import type { BookInput } from '@plumlet/core/book/types';
import {
  BOOK_FORMATS,
  BOOK_STYLES,
  BOOK_THEMES,
  type BookDraft,
  type BookStyle,
} from '@plumlet/core/records/bookDraft';
import { StyleSheet, View } from 'react-native';

import { radius, space } from '../../../styles/tokens';
import { CoverPicture } from '../CoverPicture';
import { useEditBookDraft } from '../useBook';
import { ChoiceTile, ChoiceTiles } from './ChoiceTiles';

const NAMES = {
  photographic: 'Photographic',
  illustrated: 'Illustrated',
  garden: 'Garden',
  plum: 'Plum',
  sunshine: 'Sunshine',
  hardcover: 'Hardcover',
  softcover: 'Softcover',
};

const COVER_SIZE = 64;

export function StyleChoices({ chosen, sample }: { chosen: BookStyle; sample?: BookInput }) {
  const editBookDraft = useEditBookDraft();
  return (
    <ChoiceTiles label="Style">
      {BOOK_STYLES.map((style) => (
        <ChoiceTile
          key={style}
          name={NAMES[style]}
          isChosen={style === chosen}
          onPress={() => editBookDraft((latest) => ({ ...latest, style }))}
        >
          <CoverPicture sample={sample} style={style} width={COVER_SIZE} />
        </ChoiceTile>
      ))}
    </ChoiceTiles>
  );
}

export function ColourChoices({ draft }: { draft: BookDraft }) {
  const editBookDraft = useEditBookDraft();
  return (
    <ChoiceTiles label="Colours">
      {BOOK_THEMES.map((theme) => {
        const { sky, accent, wave, rule } = THEMES[theme];
        return (
          <ChoiceTile
            key={theme}
            name={NAMES[theme]}
            isChosen={theme === (draft.theme ?? 'garden')}
            onPress={() => editBookDraft((latest) => ({ ...latest, theme }))}
          >
            <View style={[styles.swatch, { backgroundColor: sky }]}>
              {[accent, wave, rule].map((backgroundColor) => (
                <View key={backgroundColor} style={[styles.dot, { backgroundColor }]} />
              ))}
            </View>
          </ChoiceTile>
        );
      })}
    </ChoiceTiles>
  );
}

export function FormatChoices({ draft }: { draft: BookDraft }) {
  const editBookDraft = useEditBookDraft();
  return (
    <ChoiceTiles label="Format">
      {BOOK_FORMATS.map((format) => (
        <ChoiceTile
          key={format}
          name={NAMES[format]}
          detail={`${FORMATS[format].pageSize / POINTS_PER_INCH} in square`}
          isChosen={format === formatNameOf(draft)}
          onPress={() => editBookDraft((latest) => ({ ...latest, format }))}
        />
      ))}
    </ChoiceTiles>
  );
}

const styles = StyleSheet.create({
  swatch: {
    flexDirection: 'row',
    gap: space.xs,
    padding: space.xs + 2,
    borderRadius: radius.round,
  },
  dot: { width: 14, height: 14, borderRadius: radius.round },
});
