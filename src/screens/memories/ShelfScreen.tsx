import type { StackScreenProps } from '@react-navigation/stack';

import { Card } from '../../components/Card';
import { FamilyBar } from '../../components/FamilyBar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../contexts/FamilyContext';
import type { MemoriesTabRoutes } from '../../navigation/routes';

export function ShelfScreen({ navigation }: StackScreenProps<MemoriesTabRoutes, 'Shelf'>) {
  const { chapters, today } = useFamily();
  const begun = chapters.filter(({ from }) => from <= today).reverse();
  return (
    <Screen bar={<FamilyBar />}>
      <Card padding="rows">
        {begun.map(({ id, title, label }) => (
          <Row
            key={id}
            icon="book-outline"
            title={title}
            detail={label}
            onPress={() => navigation.navigate('Chapter', { id })}
          />
        ))}
      </Card>
    </Screen>
  );
}
