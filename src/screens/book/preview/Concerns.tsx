import { View } from 'react-native';

import { Card } from '../../../components/Card';
import type { IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import type { Concern, Finding } from '../../../services/book/concerns';
import { placeName } from '../../../services/book/spreads';

const ICONS: Record<Concern['kind'], IconName> = {
  soft: 'eye-outline',
  awaited: 'cloud-upload-outline',
  unprintable: 'text-outline',
};

function locationText({ findings }: Concern): string {
  const [first, second] = findings;
  if (first && !second) return `${placeName(first.page)} · ${first.advice}`;
  return `On ${findings.length} pages`;
}

interface CardsProps {
  concerns: Concern[];
  onPress: (concern: Concern) => void;
}

export function ConcernCards({ concerns, onPress }: CardsProps) {
  return concerns.map((concern) => (
    <Card key={concern.kind} tint="yellow" padding="rows">
      <Row
        icon={ICONS[concern.kind]}
        tint="yellow"
        title={concern.title}
        detail={locationText(concern)}
        onPress={() => onPress(concern)}
      />
    </Card>
  ));
}

interface SheetProps {
  concern: Concern;
  onPress: (finding: Finding) => void;
  onClose: () => void;
}

export function FindingsSheet({ concern, onPress, onClose }: SheetProps) {
  return (
    <Sheet title={concern.title} onClose={onClose}>
      <View>
        {concern.findings.map((finding) => (
          <Row
            key={finding.page}
            icon={ICONS[concern.kind]}
            tint="yellow"
            title={placeName(finding.page)}
            detail={finding.advice.replace(/^[a-z]/, (initial) => initial.toUpperCase())}
            onPress={() => onPress(finding)}
          />
        ))}
      </View>
    </Sheet>
  );
}
