import { useFocusEffect } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProblemNotice } from '../../components/ProblemNotice';
import { useServices } from '../../contexts/ServicesContext';
import { useAction } from '../../hooks/useAction';

interface Props {
  label: string;
  isRunning: boolean;
  onPress: () => Promise<unknown>;
}

/** A timer's one button, under the line that both timers carry. It keeps the screen awake. */
export function TimerFooter({ label, isRunning, onPress }: Props) {
  useFocusEffect(useServices().keepAwake);
  const press = useAction(onPress);
  return (
    <>
      <ProblemNotice problem={press.problem} />
      <AppText variant="label" align="center">
        If anything worries you, call your midwife or doctor now.
      </AppText>
      <Button label={label} icon={isRunning ? 'stop' : 'play'} onPress={press.run} />
    </>
  );
}
