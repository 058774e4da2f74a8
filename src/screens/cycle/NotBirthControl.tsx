import { AppText } from '../../components/AppText';

export function NotBirthControl() {
  return (
    <AppText variant="caption" align="center">
      Fertile days are an estimate. They are not birth control or medical advice.
    </AppText>
  );
}
