import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { Activity, use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { rowBleed } from './list-row';
import { ScreenHidden } from './screen-slots';
import { space } from './tokens';

/** The next page is asked for this many heights of the list before its end, to outrun a fling. */
const READ_AHEAD = 2;

/** FlashList throws if it loses a row while hidden, so it then gets a new key and starts afresh. */
function useListKey(count: number, isHidden: boolean): number {
  const [last, setLast] = useState({ count, isHidden, key: 0 });
  const key = last.key + Number(count < last.count && (isHidden || last.isHidden));
  if (count !== last.count || isHidden !== last.isHidden) setLast({ count, isHidden, key });
  return key;
}

/** A long list of `ListRow`s that fills its parent and draws only what shows. */
export function List<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
): ReactNode {
  // Rows that are not displayed measure nothing, so FlashList would find room to draw them all.
  const isHidden = use(ScreenHidden);
  const key = useListKey(props.data?.length ?? 0, isHidden);
  return (
    <View style={styles.frame}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>
        <FlashList
          key={key}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          // On by default, it would follow the top row to its new place after a sort or a search.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.content}
          onEndReachedThreshold={READ_AHEAD}
          {...props}
        />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginHorizontal: -rowBleed },
  content: { paddingHorizontal: rowBleed, paddingBottom: space.lg },
});
