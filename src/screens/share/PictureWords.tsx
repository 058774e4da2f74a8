import { oneLine, readsRightToLeft } from '@plumlet/core/book/text/lines';
import { dayOf } from '@plumlet/core/calendar/days';
import { stopwatchText } from '@plumlet/core/calendar/wording';
import { namesAndAgesIn } from '@plumlet/core/family/labels';
import {
  letterPartsOf,
  recordingOf,
  type Memory,
  type Photo,
  type Recording,
} from '@plumlet/core/records/memory';
import { PICTURE, type PictureLines, type PictureText } from '@plumlet/core/share/memoryPicture';
import { barsOf } from '@plumlet/core/voice/waveform';
import { StyleSheet, Text, View, type StyleProp, type TextStyle } from 'react-native';

import { factLine } from '../../components/entries/byline';
import { PlumletMark } from '../../components/PlumletMark';
import { useFamily } from '../../contexts/FamilyContext';
import { lightColors as colors } from '../../styles/colors';
import { fonts } from '../../styles/typography';
import { points } from './pictureScale';

interface Props {
  memory: Memory;
  authorId: string | null;
  photos: Photo[];
  text: PictureText;
  addedLines: PictureLines;
}

export function PictureWords({ memory, authorId, photos, text, addedLines }: Props) {
  const { journals, family, dateWords } = useFamily();
  const author = family?.members.find(({ id }) => id === authorId);
  const { greeting, signOff } = letterPartsOf(memory);
  const recording = recordingOf(memory);
  const captions = factLine(...photos.map(({ caption = '' }) => oneLine(caption)));
  const date = dateWords.fullDate(dayOf(memory.occurredAt));
  const prose = [styles.prose, sized(text.style.size, text.style.leading)];

  return (
    <View style={styles.words}>
      <Words style={styles.captions} lines={3} text={captions} />
      <View style={styles.head}>
        <Words style={styles.eyebrow} text={namesAndAgesIn(journals, memory)} />
        <Words style={styles.title} text={oneLine(memory.title)} />
      </View>
      {recording && <VoiceNote recording={recording} />}
      <Words style={[prose, styles.italic]} text={greeting} />
      <Paragraphs style={prose} paragraphs={text.paragraphs} />
      <Words style={[prose, styles.italic]} text={signOff} />
      {addedLines.map(({ id, heading, paragraphs, style }) => (
        <View key={id} style={styles.added}>
          <Words style={[styles.eyebrow, styles.addedBy]} text={oneLine(heading)} />
          <Paragraphs
            style={[styles.prose, styles.italic, sized(style.size, style.leading)]}
            paragraphs={paragraphs}
          />
        </View>
      ))}
      <View style={styles.foot}>
        <Words style={styles.date} text={factLine(date, author && `by ${author.displayName}`)} />
        <PlumletMark size={points(26)} />
      </View>
    </View>
  );
}

interface WordsProps {
  text: string;
  lines?: number;
  style: StyleProp<TextStyle>;
}

function Words({ text, lines, style }: WordsProps) {
  if (!text) return null;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={[readsRightToLeft(text) && styles.rightToLeft, style]}
    >
      {text}
    </Text>
  );
}

function Paragraphs({ paragraphs, style }: { paragraphs: string[]; style: StyleProp<TextStyle> }) {
  if (paragraphs.length === 0) return null;
  return (
    <View>
      {paragraphs.map((paragraph, index) =>
        paragraph ? (
          <Words key={index} style={style} text={paragraph} />
        ) : (
          <View key={index} style={styles.blankLine} />
        ),
      )}
    </View>
  );
}

const BARS = { count: 40, height: 36, width: 3 };

function VoiceNote({ recording: { waveform, durationMs } }: { recording: Recording }) {
  return (
    <View style={styles.voice}>
      <View style={styles.bars}>
        {barsOf(waveform, BARS.count).map((level, index) => (
          <View key={index} style={[styles.bar, { height: points(level * BARS.height) }]} />
        ))}
      </View>
      <Words style={styles.duration} text={durationMs > 0 ? stopwatchText(durationMs) : ''} />
    </View>
  );
}

const sized = (size: number, leading: number) => ({
  fontSize: points(size),
  lineHeight: points(leading),
});

const styles = StyleSheet.create({
  words: {
    gap: points(12),
    paddingHorizontal: points(PICTURE.margin),
    paddingVertical: points(22),
  },
  rightToLeft: { textAlign: 'right', writingDirection: 'rtl' },
  captions: {
    ...sized(12, 17),
    marginTop: points(-14),
    fontFamily: fonts.serifItalic,
    color: colors.secondaryInk,
  },
  head: { gap: points(4) },
  eyebrow: {
    ...sized(12, 17),
    fontFamily: fonts.bold,
    color: colors.tealInk,
    textTransform: 'uppercase',
  },
  title: { ...sized(25, 34), fontFamily: fonts.serifBold, color: colors.ink },
  prose: { fontFamily: fonts.serif, color: colors.ink },
  italic: { fontFamily: fonts.serifItalic },
  blankLine: { height: points(12) },
  added: {
    gap: points(4),
    padding: points(14),
    borderRadius: points(16),
    backgroundColor: colors.violetFill,
  },
  addedBy: { color: colors.violetInk },
  voice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: points(14),
    padding: points(16),
    borderRadius: points(16),
    backgroundColor: colors.violetFill,
  },
  bars: {
    flex: 1,
    height: points(BARS.height),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: points(BARS.width),
    minHeight: points(BARS.width),
    borderRadius: points(BARS.width),
    backgroundColor: colors.action,
  },
  duration: { ...sized(13, 18), fontFamily: fonts.semiBold, color: colors.violetInk },
  foot: { flexDirection: 'row', alignItems: 'center', gap: points(12), marginTop: points(2) },
  date: { ...sized(12, 17), flex: 1, fontFamily: fonts.medium, color: colors.secondaryInk },
});
