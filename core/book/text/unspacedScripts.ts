// Thai, Lao, Khmer and Burmese put spaces only between phrases. Finding every word takes a
// dictionary, which Hermes lacks, so these rules find the breaks that spelling alone gives away.

const THAI = { letter: '[ก-\u0E3Aๅ-\u0E4E]', leadingVowel: '[เ-ไ]' };
const LAO = { letter: '[ກ-ຽໆ-\u0ECDໜໝ]', leadingVowel: '[ເ-ໄ]' };
/** Leaves out the sign that hangs the next consonant under this one. */
const KHMER_LETTER = '[ក-\u17D1ៗ]';

const anyOf = (...patterns: string[]) => new RegExp(patterns.join('|'));

/** A vowel that is written before its consonant, one of the commonest words, or a repeat sign. */
const WORD_START = anyOf(
  `(?<=${THAI.letter})(?<![ะำ])(?=${THAI.leadingVowel})`,
  `(?<=${THAI.letter})(?=ที่|ความ|ของ|กับ|จะ|จาก|ก็|ซึ่ง|ด้วย|อยู่|อย่าง|ต้อง|ทุก|ตอน|ครั้ง)`,
  `(?<=${LAO.letter})(?<![ະຳ])(?=${LAO.leadingVowel})`,
  `(?<=${LAO.letter})(?=ທີ່|ຄວາມ|ຂອງ|ກັບ|ຈາກ|ດ້ວຍ|ຢູ່|ຢ່າງ|ຕ້ອງ|ທຸກ|ຫຼາຍ)`,
  `(?<=${KHMER_LETTER})(?=និង|នឹង|ដែល|របស់|នៅ|ទៅ|បាន|ហើយ|ជាមួយ|ក្នុង|ថ្ងៃ|ពេល|ណាស់|ខ្ញុំ)`,
  '(?<=[ๆໆៗ])(?=[ก-ฮກ-ຮក-អ])',
);

/**
 * A consonant that carries a vowel, unless it may be the second of a pair. In Burmese, any consonant
 * that neither closes a syllable nor is stacked.
 */
const SYLLABLE_START = anyOf(
  `(?<=${THAI.letter})(?<!${THAI.leadingVowel}.)(?=[ก-ฮ][ะ-\u0E39\u0E47-\u0E4B])(?!(?<=[ก-ฮ])[งญนมยรลว])`,
  `(?<=${LAO.letter})(?<!${LAO.leadingVowel}.)(?=[ກ-ຮໜໝ][ະ-ຽ\u0EC8-\u0ECD])(?!(?<=[ກ-ຮ])[ງຍນມຣລວ])`,
  `(?<=[ะำະຳ])(?=${THAI.leadingVowel}|${LAO.leadingVowel})`,
  `(?<=${KHMER_LETTER})(?=[ក-អ][\u17C9\u17CA]?[\u17B6-\u17C8])`,
  '(?<=[က-\u1038\u103A-\u104F])(?=[က-ဪ](?!\u1037?[\u1039\u103A]))',
);

export const splitAtWords = (text: string) => text.split(WORD_START);

export const splitAtSyllables = (text: string) => text.split(SYLLABLE_START);
