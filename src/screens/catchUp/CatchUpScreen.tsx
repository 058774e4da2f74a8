import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { TopBar } from '../../components/TopBar';
import { useJournal } from '../../contexts/JournalContext';
import { useServices } from '../../contexts/ServicesContext';
import { useStoreQuery } from '../../hooks/useStoreQuery';
import type { ScreenProps } from '../../navigation/routes';
import { KeptReview } from '../../services/photos/KeptReview';
import { AddingStep } from './AddingStep';
import { IntroStep } from './IntroStep';
import { ReviewStep } from './ReviewStep';
import { useReview, type OpenedReview } from './useReview';

const STEPS = { intro: IntroStep, review: ReviewStep, adding: AddingStep };

const bar = <TopBar title="Catch up" />;

export function CatchUpScreen({ route }: ScreenProps<'CatchUp'>) {
  const journal = useJournal();
  const source = useServices().photos;
  const query = useStoreQuery({
    key: ['catchUp', route.key],
    topics: [],
    async read(account) {
      const kept = new KeptReview(account, source, journal.id);
      return { kept, roll: await kept.readRoll(), choices: await kept.readChoices() };
    },
  });

  if (query.data) return <Steps opened={query.data} />;
  return (
    <Screen bar={bar}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Steps({ opened }: { opened: OpenedReview }) {
  const review = useReview(opened);
  const Step = STEPS[review.step];
  return <Step bar={bar} review={review} />;
}
