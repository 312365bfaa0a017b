import { StyleSheet } from 'react-native';

import { SPACING } from './tokens';

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  /** A column with the standard gap between cards. */
  stack: { gap: SPACING.gap },
  /** The gap below a card that is an item of a virtualized list. */
  listItem: { paddingBottom: SPACING.gap },
  /** A padded region inside an unpadded card. */
  cardSection: { padding: SPACING.card, gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.inline },
  wrapRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.inline,
    maxWidth: '100%',
  },
  /** Two children at opposite ends, which stack when their text is too wide for one line. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
});
