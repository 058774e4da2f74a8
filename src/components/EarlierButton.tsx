import { Button } from './Button';

/** Ends a list that holds back the entries of an ended pregnancy. Its words don't bring that up. */
export const EarlierButton = ({ onPress }: { onPress: () => void }) => (
  <Button tone="quiet" label="Show earlier entries" onPress={onPress} />
);
