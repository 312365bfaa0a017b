import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppCard } from './AppCard';
import { AppText } from './AppText';

export function NotesCard({ notes }: { notes: string | null }): ReactElement | null {
  if (notes === null) return null;
  return (
    <AppCard style={styles.card}>
      <AppText variant="secondary" tone="neutral">
        Notes
      </AppText>
      <AppText selectable>{notes}</AppText>
    </AppCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 4 } });
