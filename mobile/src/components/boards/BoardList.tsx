import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useAction } from '../../hooks/useAction';
import { gaps } from '../../styles/tokens';
import { BoardLine, type AnyRow } from './BoardLine';

interface BoardListProps {
  rows: AnyRow[];
  header?: ReactElement;
  footer?: ReactElement;
  onRefresh: () => Promise<unknown>;
  onEnd?: () => void;
}

const renderRow = ({ item }: { item: AnyRow }) => <BoardLine row={item} />;

export function BoardList({ rows, header, footer, onRefresh, onEnd }: BoardListProps) {
  const pull = useAction(onRefresh);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row => row.userId}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Left on, the list would follow its top row down when someone overtakes it.
      maintainVisibleContentPosition={{ disabled: true }}
      // The list reaches the screen's edges, so that it clips no card's shadow.
      style={{ marginHorizontal: -gaps.l }}
      contentContainerStyle={{ padding: gaps.l, paddingTop: gaps.xs }}
      refreshing={pull.busy}
      onRefresh={pull.run}
      onEndReached={onEnd}
      onEndReachedThreshold={1}
    />
  );
}
