import { Button } from './Button';

export const SHOW_EARLIER = 'Show earlier entries';

/** Ends a list that holds back the entries of an ended pregnancy. Its words don't bring that up. */
export const EarlierButton = ({ onPress }: { onPress: () => void }) => (
  <Button tone="quiet" label={SHOW_EARLIER} onPress={onPress} />
);
