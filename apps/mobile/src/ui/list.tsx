import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowBleed } from './list-row';
import { space } from './tokens';

/** A long list of `ListRow`s that fills its parent and draws only what shows. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  return (
    <View style={styles.frame}>
      <FlashList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // On by default, it would follow the top row to its new place after a sort or a search.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -rowBleed },
  content: { paddingHorizontal: rowBleed, paddingBottom: space.lg },
});
