import { agesIn } from '@plumlet/core/family/labels';
import { headingOfLines } from '@plumlet/core/records/addedLines';
import { excerptOf } from '@plumlet/core/search/excerpt';
import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { useNavigation } from '@react-navigation/native';

import { factLine, whenBeneath } from '../../components/entries/byline';
import { EntryMarks } from '../../components/entries/EntryMarks';
import { EntryPicture } from '../../components/entries/EntryPicture';
import { summarize } from '../../components/entries/summarize';
import { useFamily } from '../../contexts/FamilyContext';
import { passagesOf, type FoundStory } from '../../services/journal/search';
import { memoryOf } from '../../services/journal/stories';
import { PICTURE_SIZE, ResultRow } from './ResultRow';

export function SearchResult({ story, terms }: { story: FoundStory; terms: string[] }) {
  const navigation = useNavigation();
  const family = useFamily();
  const memory = memoryOf(story);
  const summary = summarize(story, family);
  const match = firstMatchIn(story, terms);
  // An untitled memory's first words aren't repeated above an excerpt of them.
  const title = match ? titleOf(memory, family.dateWords) : summary.title;
  const heading = match?.addedBy && headingOfLines(match.addedBy, family.family?.members ?? []);

  return (
    <ResultRow
      picture={
        <EntryPicture
          {...summary}
          photoId={match?.photoId ?? summary.photoId}
          size={PICTURE_SIZE}
        />
      }
      title={excerptOf(memory.title, terms) ?? title}
      excerpt={heading ? [{ text: `${heading}: `, isMatch: false }, ...match.parts] : match?.parts}
      facts={factLine(
        whenBeneath(title, memory.occurredAt, family),
        agesIn(family.journals, memory),
      )}
      marks={<EntryMarks isSpecial={memory.special} isPrivate={story.space === 'personal'} />}
      onOpen={() => summary.open(navigation)}
    />
  );
}

function firstMatchIn(story: FoundStory, terms: string[]) {
  for (const passage of passagesOf(story)) {
    const parts = excerptOf(passage.text, terms);
    if (parts) return { ...passage, parts };
  }
  return null;
}
