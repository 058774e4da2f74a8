import { GROWTH_MEASURES, growthLine, type GrowthMeasure } from '@plumlet/core/care/growth';
import type { GrowthEntry } from '@plumlet/core/records/logs';
import { measurementText } from '@plumlet/core/units/wording';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeading } from '../../components/ScreenHeading';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useFamily } from '../../contexts/FamilyContext';
import { space } from '../../styles/tokens';
import { GrowthLine } from './GrowthLine';

const OPTIONS = GROWTH_MEASURES.map((value) => ({ value, label: value.label }));

export function GrowthCard({ entries, isInCare }: { entries: GrowthEntry[]; isInCare: boolean }) {
  const { units, dateWords } = useFamily();
  const [chosen, setChosen] = useState<GrowthMeasure>(
    () =>
      GROWTH_MEASURES.find(({ field }) => entries.some((entry) => entry[field])) ??
      GROWTH_MEASURES[0],
  );
  const textOf = (value: number) => measurementText(chosen.measure, value, units);
  const points = growthLine(entries, chosen.field);
  const [first, last] = [points[0], points.at(-1)];

  return (
    <View style={styles.section}>
      <SegmentedControl label="Measurement" options={OPTIONS} value={chosen} onChange={setChosen} />
      <Card>
        {first && last ? (
          <>
            <ScreenHeading eyebrow="Last measured" title={textOf(last.value)} />
            <GrowthLine points={points} textOf={textOf} />
            <AppText variant="caption">{dateWords.dateRange(first.date, last.date)}</AppText>
          </>
        ) : (
          <EmptyState
            icon="ruler"
            tint="yellow"
            message={
              isInCare
                ? 'Your baby’s own line begins with the first measurement.'
                : 'Nothing was noted here.'
            }
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md, marginTop: space.lg, marginBottom: space.md },
});
