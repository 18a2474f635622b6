import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { LibraryItem } from '@/lib/library/library-item';

import { toggleFavourite, useFavouriteLookup } from './favourites-store';

/** Lies over the trailing edge of a cell, beside its button, so that a screen reader reaches both. */
export function FavouriteButton({ item, isOnCover }: { item: LibraryItem; isOnCover: boolean }): ReactElement {
  const colors = useColors();
  const isFavourite = useFavouriteLookup()(item);
  return (
    <Touchable
      role="checkbox"
      aria-label={`Favourite: ${item.title}`}
      aria-checked={isFavourite}
      onPress={() => toggleFavourite(item)}
      style={[styles.button, isOnCover ? styles.onCover : styles.inRow]}
    >
      <View style={[styles.disc, { backgroundColor: colors.surface }]}>
        <Icon
          name={isFavourite ? 'heart' : 'heart-outline'}
          size={isOnCover ? 18 : 22}
          color={isFavourite ? colors.miss : colors.labelMuted}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: 0,
    right: 2,
    width: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inRow: { bottom: 0 },
  onCover: { top: 2, height: TOUCH_TARGET_SIZE },
  disc: { width: 30, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
