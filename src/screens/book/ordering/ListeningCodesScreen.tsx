import type { PrintedCode } from '@plumlet/core/api/book';
import { dayOf } from '@plumlet/core/calendar/days';
import { minutesAndSeconds } from '@plumlet/core/pregnancy/contractions';
import { StyleSheet } from 'react-native';

import { AppList } from '../../../components/AppList';
import { AppText } from '../../../components/AppText';
import { EmptyState } from '../../../components/EmptyState';
import { MEMORY_APPEARANCE } from '../../../components/entries/summarizeMemory';
import { Loaded } from '../../../components/Loaded';
import { PhotoView } from '../../../components/PhotoView';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { Screen } from '../../../components/Screen';
import { SwitchRow } from '../../../components/SwitchRow';
import { TINTED_ICON_SIZE } from '../../../components/TintedIcon';
import { TopBar } from '../../../components/TopBar';
import { useAccount } from '../../../contexts/AccountContext';
import { useFamily } from '../../../contexts/FamilyContext';
import { useAction } from '../../../hooks/useAction';
import type { ScreenProps } from '../../../navigation/routes';
import { switchCode } from '../../../services/book/bookApi';
import { radius, space } from '../../../styles/tokens';
import { usePrintedCodes } from './usePrintedCodes';

const KIND_NAMES = { audio: 'Voice note', video: 'Clip' };

export function ListeningCodesScreen({ navigation }: ScreenProps<'ListeningCodes'>) {
  const account = useAccount();
  const query = usePrintedCodes();
  const change = useAction(async (id: string, isOn: boolean) => {
    await switchCode(account, id, isOn);
    await query.refetch({ throwOnError: true });
  });

  const empty = (
    <EmptyState
      icon="qr-code-outline"
      tint="pink"
      message="Codes appear here once a book is saved or ordered with voices and clips in print."
      action={{ label: 'Back to the book', onPress: () => navigation.goBack() }}
    />
  );
  const introduction = (
    <AppText color="secondaryInk" style={styles.introduction}>
      Anyone who scans a code can play its voice note or clip. Switch one off, and it is silent in
      every book, new ones too, until one of you switches it on.
    </AppText>
  );
  return (
    <Screen
      bar={<TopBar title="Printed codes" />}
      scrolls={!query.data?.length}
      footer={change.problem ? <ProblemNotice problem={change.problem} /> : null}
    >
      <Loaded query={query}>
        {(codes) =>
          codes.length === 0 ? (
            empty
          ) : (
            <AppList
              data={codes}
              keyExtractor={({ id }) => id}
              ListHeaderComponent={introduction}
              renderItem={({ item }) => (
                <CodeRow
                  code={item}
                  disabled={change.isBusy}
                  onChange={(isOn) => change.run(item.id, isOn)}
                />
              )}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

interface RowProps {
  code: PrintedCode;
  disabled: boolean;
  onChange: (isOn: boolean) => void;
}

function CodeRow({ code, ...control }: RowProps) {
  const { dateWords } = useFamily();
  const { kind, durationMs, stillId, title, occurredAt, isOn } = code;
  const date = dateWords.fullDate(dayOf(occurredAt));
  const length = durationMs > 0 ? `, ${minutesAndSeconds(durationMs)}` : '';
  const when = title.trim() ? date : dateWords.time(occurredAt);
  return (
    <SwitchRow
      {...MEMORY_APPEARANCE.voice}
      {...control}
      leading={stillId ? <PhotoView id={stillId} style={styles.still} /> : undefined}
      title={title.trim() || date}
      detail={`${when}\n${KIND_NAMES[kind]}${length}`}
      value={isOn}
    />
  );
}

const styles = StyleSheet.create({
  introduction: { marginVertical: space.lg },
  still: { width: TINTED_ICON_SIZE, height: TINTED_ICON_SIZE, borderRadius: radius.field },
});
