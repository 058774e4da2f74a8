import { useNavigation } from '@react-navigation/native';

import { MEMORY_APPEARANCE } from '../../components/entries/summarizeMemory';
import { Tile, TileGroup } from '../../components/Tile';

const TILES = [
  { type: 'photo', label: 'Photo', color: 'lilacAccent' },
  { type: 'moment', label: 'Moment', color: 'yellowAccent' },
  { type: 'voice', label: 'Voice', color: 'pinkAccent' },
  { type: 'letter', label: 'Letter', color: 'tealAccent' },
] as const;

export function MemoryTiles() {
  const navigation = useNavigation();
  return (
    <TileGroup>
      {TILES.map(({ type, ...tile }) => (
        <Tile
          key={type}
          {...tile}
          icon={MEMORY_APPEARANCE[type].icon}
          onPress={() => navigation.navigate('MemoryEditor', { type })}
        />
      ))}
    </TileGroup>
  );
}
