import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';

export const ROW_ARTWORK_SIZE = 48;

/** The shapes that items and directories share: a row on a phone, and a tile on a tablet. */
export const cellStyles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: 10,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
  },
  rowWithButton: { paddingRight: TOUCH_TARGET_SIZE },
  rowText: { flex: 1, gap: 2 },
  tile: { flexGrow: 1, borderRadius: RADIUS.lg, borderWidth: 1, overflow: 'hidden' },
  cover: { width: '100%', aspectRatio: 1.25, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  tileText: { gap: 2, padding: SPACING.md },
});
