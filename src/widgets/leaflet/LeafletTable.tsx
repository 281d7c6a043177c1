import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import {
  CELL_PADDING,
  getColumnWidths,
  getPinnedWidth,
  getSnapOffsets,
  sumWidths,
} from '../../features/leaflet/getColumnWidths';
import {
  collectTextBlocks,
  type LeafletBlock,
  type TableBlock,
  type TableCell,
} from '../../features/leaflet/leafletDocument';
import { useTheme } from '../../shared/theme/ThemeContext';
import { Chip } from '../../shared/ui/Chip';
import { measureView } from './measureView';
import { ReaderContext, useReaderContext, type ReaderContextValue } from './ReaderContext';
import { scrollOnNextFrame } from './scrollOnNextFrame';

const BORDER_WIDTH = 1;
/** How far the table extends into the padding on each side. */
const OUTSET = 6;
const TABLE_FONT_RATIO = 0.9;

type Props = {
  table: TableBlock;
  width: number;
  renderBlocks(blocks: LeafletBlock[], width: number): ReactNode;
};

const getCellText = (cell: TableCell) =>
  collectTextBlocks(cell.blocks)
    .map(block => block.text)
    .join(' ');

export const LeafletTable = ({ table, width, renderBlocks }: Props) => {
  const { t } = useTranslation('leaflet');
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const readerContext = useReaderContext();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const gridRef = useRef<View>(null);
  const viewportWidth = width + 2 * OUTSET - 2 * BORDER_WIDTH;
  // A table of one column is a framed warning, which keeps the paragraph size.
  const fontSize = readerContext.fontSize * (table.columnCount > 1 ? TABLE_FONT_RATIO : 1);

  const columnWidths = useMemo(
    () => getColumnWidths(table, { availableWidth: viewportWidth, fontSize: fontSize * fontScale }),
    [table, viewportWidth, fontSize, fontScale],
  );
  const isScrollable = sumWidths(columnWidths) > viewportWidth + 1;
  const pinnedWidth = isScrollable ? getPinnedWidth(table, columnWidths, viewportWidth) : 0;
  const snapOffsets = useMemo(
    () =>
      isScrollable
        ? getSnapOffsets(columnWidths, { pinnedWidth, availableWidth: viewportWidth })
        : [0],
    [isScrollable, columnWidths, pinnedWidth, viewportWidth],
  );
  const lastSnapOffset = Math.max(...snapOffsets);

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => scrollOffset.set(event.contentOffset.x));
  const pinnedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollOffset.get() }] }));

  const tableContext = useMemo(
    (): ReaderContextValue => ({
      ...readerContext,
      fontSize,
      async revealHit(locator) {
        const frame = await measureView(locator, gridRef.current);
        if (frame) {
          const minimumOffset = frame.x + frame.width - viewportWidth;
          const x = snapOffsets.find(offset => offset >= minimumOffset) ?? lastSnapOffset;
          scrollOnNextFrame(scrollViewRef, { x, animated: false });
        }
        await readerContext.revealHit(locator);
      },
    }),
    [readerContext, fontSize, viewportWidth, snapOffsets, lastSnapOffset, scrollViewRef],
  );

  // A cell that spans rows is drawn as one slice per row, with no border between its slices. Rows
  // then align without a second layout pass.
  const renderCell = (cell: TableCell, rowIndex: number) => {
    const { columnIndex, columnSpan } = cell;
    const cellWidth = sumWidths(columnWidths.slice(columnIndex, columnIndex + columnSpan));
    const isWholeRow = columnSpan === table.columnCount;
    const isPinned =
      (isScrollable && isWholeRow) || (pinnedWidth > 0 && columnIndex + columnSpan === 1);
    // A line never needs sideways scrolling, even in a cell that spans several columns.
    const visibleWidth = columnIndex === 0 ? viewportWidth : viewportWidth - pinnedWidth;
    const textWidth = Math.min(cellWidth, visibleWidth) - 2 * CELL_PADDING - BORDER_WIDTH;
    const isFirstSlice = rowIndex === cell.rowIndex;
    const CellView = isPinned ? Animated.View : View;
    return (
      <CellView
        key={columnIndex}
        role={cell.isHeader ? 'columnheader' : 'cell'}
        accessible={!isFirstSlice}
        aria-label={isFirstSlice ? undefined : getCellText(cell)}
        accessibilityLanguage="fr-FR"
        style={[
          styles.cell,
          { width: cellWidth, borderColor: colors.tableBorder },
          columnIndex + columnSpan < table.columnCount ? styles.rightBorder : styles.lastCell,
          isFirstSlice && rowIndex > 0 && styles.topBorder,
          { backgroundColor: cell.isHeader ? colors.surfaceMuted : colors.surface },
          isPinned && [styles.pinned, { boxShadow: `3px 0 0 ${colors.shadow}` }, pinnedStyle],
        ]}
      >
        {isFirstSlice && (
          <View style={{ width: textWidth }}>{renderBlocks(cell.blocks, textWidth)}</View>
        )}
      </CellView>
    );
  };

  return (
    <View style={styles.container}>
      {isScrollable && <Chip icon={MoveHorizontal} tone="accent" label={t('tableScrollHint')} />}
      <View style={[styles.frame, { borderColor: colors.tableBorder }]}>
        <Animated.ScrollView
          onScroll={handleScroll}
          bounces={false}
          ref={scrollViewRef}
          horizontal
          snapToOffsets={snapOffsets}
          decelerationRate="fast"
          scrollEnabled={isScrollable}
          tabIndex={isScrollable ? 0 : undefined}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
        >
          <ReaderContext value={tableContext}>
            <View
              ref={gridRef}
              role="table"
              collapsable={false}
              style={{ minWidth: lastSnapOffset + viewportWidth }}
            >
              {table.rows.map((cells, rowIndex) => (
                <View key={rowIndex} role="row" style={styles.row}>
                  {cells.map(cell => renderCell(cell, rowIndex))}
                </View>
              ))}
            </View>
          </ReaderContext>
        </Animated.ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: 8, marginVertical: 4, marginHorizontal: -OUTSET },
  frame: { alignSelf: 'stretch', overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: 12 },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
  lastCell: { flexGrow: 1 },
  pinned: { zIndex: 1 },
  rightBorder: { borderRightWidth: BORDER_WIDTH },
  topBorder: { borderTopWidth: BORDER_WIDTH },
});
