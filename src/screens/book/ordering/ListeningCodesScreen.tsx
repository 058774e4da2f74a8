import { toDay } from '@plumlet/core/calendar/days';
import { titleOf } from '@plumlet/core/writing/memoryTitle';
import { useQuery } from '@tanstack/react-query';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { MEMORY_APPEARANCE } from '../../../components/entries/summarizeMemory';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TopBar } from '../../../components/TopBar';
import { useAccount } from '../../../contexts/AccountContext';
import { useFamily } from '../../../contexts/FamilyContext';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/routes';
import { fetchLinks, switchLink } from '../../../services/book/bookApi';

export function ListeningCodesScreen({ navigation }: ScreenProps<'ListeningCodes'>) {
  const { dateWords } = useFamily();
  const account = useAccount();
  const query = useQuery({ queryKey: ['listeningLinks'], queryFn: () => fetchLinks(account) });
  const change = useAction(async (id: string, isOn: boolean) => {
    await switchLink(account, id, isOn);
    await query.refetch({ throwOnError: true });
  });

  const empty = (
    <EmptyState
      icon="qr-code-outline"
      tint="pink"
      message="Codes appear here once a book is saved or ordered with Voices in print."
      action={{ label: 'Back to the book', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen
      bar={<TopBar title="Listening codes" />}
      footer={change.problem ? <ProblemNotice problem={change.problem} /> : null}
    >
      <Loaded query={query}>
        {(links) =>
          links.length === 0 ? (
            empty
          ) : (
            <>
              <AppText color="secondaryInk">
                Anyone who scans a code in your book hears its voice note. Switch one off, and it
                plays nothing until you switch it on again.
              </AppText>
              <Card padding="rows">
                {links.map(({ id, title, occurredAt, createdAt, isOn }) => (
                  <SwitchRow
                    key={id}
                    {...MEMORY_APPEARANCE.voice}
                    title={titleOf({ title, occurredAt }, dateWords)}
                    detail={`Code made on ${dateWords.fullDate(toDay(new Date(createdAt)))}`}
                    value={isOn}
                    disabled={change.isBusy}
                    onChange={(next) => change.run(id, next)}
                  />
                ))}
              </Card>
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
