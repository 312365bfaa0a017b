import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** A small uppercase heading above a group of cards or rows. */
export function GroupHeading({ title }: { title: string }): ReactElement {
  return (
    <AppText variant="caption" tone="neutral" isBold role="heading" style={styles.heading}>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 6, paddingBottom: 8, letterSpacing: 0.8, textTransform: 'uppercase' },
});
