import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { Sheet } from '../../../components/Sheet';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';
import { Problem } from '../../../services/problemText';
import { space } from '../../../styles/tokens';

export const SLOW_AFTER_MS = 10_000;

interface Props {
  url: string;
  onRetry: () => void;
  /** Given while there is something to pay. */
  onOpenInBrowser?: () => void;
}

/** One attempt at the shop's page. A slow one goes on loading under the offer of another. */
export function ShopPage({ url, onRetry, onOpenInBrowser }: Props) {
  const { CheckoutView } = useServices();
  const [phase, setPhase] = useState<'loading' | 'slow' | 'loaded'>('loading');
  const [hasFailed, setFailed] = useState(false);
  const [appLink, setAppLink] = useState<string | null>(null);
  const [hasMetPopup, setMetPopup] = useState(false);
  const retry = { label: 'Try again', onPress: onRetry };

  useEffect(() => {
    if (phase !== 'loading') return;
    const timer = setTimeout(() => setPhase('slow'), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [phase]);

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        message="The shop’s page didn’t load. Your book is ready whenever you are."
        action={retry}
      />
    );
  }

  return (
    <>
      {phase === 'slow' && (
        <View aria-live="polite" style={styles.notice}>
          <Notice tint="yellow" icon="time-outline" action={retry}>
            The shop is slow to answer. You can wait, or try again.
          </Notice>
        </View>
      )}
      {hasMetPopup && onOpenInBrowser && (
        <Button
          tone="quiet"
          icon="open-outline"
          label="Stuck? Pay in your browser"
          onPress={onOpenInBrowser}
        />
      )}
      <CheckoutView
        url={url}
        onLoad={() => setPhase('loaded')}
        onFailure={() => setFailed(true)}
        // A page mustn't swap the link that a parent is being asked about.
        onAppLink={(link) => setAppLink((asked) => asked ?? link)}
        onPopup={() => setMetPopup(true)}
      />
      {appLink && <OpenAppSheet url={appLink} onClose={() => setAppLink(null)} />}
    </>
  );
}

function OpenAppSheet({ url, onClose }: { url: string; onClose: () => void }) {
  const { openUrl } = useServices();
  const opening = useAction(async () => {
    await openUrl(url).catch(() => {
      throw new Problem('That app isn’t on this phone. The shop may have another way to pay.');
    });
    onClose();
  });
  return (
    <Sheet title="Open another app?" onClose={onClose}>
      <AppText>
        This page wants to open another app, such as your bank’s. Come back here when you have
        finished there.
      </AppText>
      <ProblemNotice problem={opening.problem} />
      <Button label="Open it" busy={opening.isBusy} onPress={opening.run} />
      <Button tone="quiet" label="Not now" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.gutter } });
