import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIRECTION_STYLES } from '../../components/directionStyles';
import { SectionHeader } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../theme/tokens';
import { PreviewOverview } from './PreviewOverview';
import { PreviewRow } from './PreviewRow';

/** The content of a report, in the direction of the report's language, below `header`. */
export function PreviewList({ model, header }) {
  const { tables, direction } = model;
  const items = useMemo(
    () =>
      tables.flatMap(({ title, columns, rows }) => [
        { title },
        ...rows.map((row) => ({ columns, row })),
      ]),
    [tables],
  );
  const containerProps = { dir: direction, style: [styles.item, DIRECTION_STYLES[direction]] };

  return (
    <VirtualList
      tabIndex={0}
      data={items}
      getItemType={({ row }) => (row ? 'row' : 'heading')}
      renderItem={({ item }) => (
        <View {...containerProps}>
          {item.row ? (
            <PreviewRow {...item} />
          ) : (
            <SectionHeader title={item.title} style={styles.heading} />
          )}
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          <View {...containerProps}>
            <PreviewOverview model={model} />
          </View>
        </>
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: SPACING.lg },
  item: { paddingHorizontal: SPACING.lg },
  heading: { marginTop: SPACING.xl },
});
