import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row, space, Stack, useIsWide, useTheme } from '../ui';

/** On a wide screen the chosen item shows beside the list. Otherwise it opens as `listPath/ID`. */
export function useSelection(
  listPath: string,
): [id: string | undefined, open: (id: string) => void] {
  const params = useLocalSearchParams<{ id?: string }>();
  return useIsWide()
    ? [params.id, (id) => router.setParams({ id })]
    : [undefined, (id) => router.navigate(`${listPath}/${id}`)];
}

export function ListAndDetail({ list, detail }: { list: ReactNode; detail: ReactNode }): ReactNode {
  const { colors } = useTheme();
  if (!useIsWide()) return <Stack grow>{list}</Stack>;
  return (
    <Row grow gap="xl" align="stretch">
      <Stack style={[styles.list, { borderColor: colors.rule }]}>{list}</Stack>
      <Stack grow style={styles.detail}>
        {detail}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  list: { width: '40%', minWidth: 290, maxWidth: 460, paddingRight: space.xl, borderRightWidth: 1 },
  detail: { maxWidth: 820 },
});
