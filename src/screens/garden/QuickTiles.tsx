import type { MemoryType } from '@plumlet/core/records/memory';
import { useNavigation } from '@react-navigation/native';

import { Tile, TileRow } from '../../components/Tile';

export function QuickTiles() {
  const navigation = useNavigation();
  const write = (type: MemoryType) => () => navigation.navigate('MemoryEditor', { type });
  return (
    <TileRow>
      <Tile label="Memory" icon="camera-outline" color="lilac" onPress={write('photo')} />
      <Tile label="Moment" icon="sunny-outline" color="yellow" onPress={write('moment')} />
      <Tile label="Letter" icon="mail-outline" color="teal" onPress={write('letter')} />
    </TileRow>
  );
}
