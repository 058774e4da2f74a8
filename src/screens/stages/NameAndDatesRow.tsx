import { useNavigation } from '@react-navigation/native';

import { Row } from '../../components/Row';

export function NameAndDatesRow() {
  const navigation = useNavigation();
  return (
    <Row
      title="Name and dates"
      detail="Change or correct them"
      icon="create-outline"
      tint="violet"
      onPress={() => navigation.navigate('NameAndDates')}
    />
  );
}
