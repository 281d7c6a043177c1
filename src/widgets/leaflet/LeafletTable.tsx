import MoveHorizontal from 'lucide-react-native/icons/move-horizontal';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { CELL_PADDING, getColumnWidths, sumWidths } from '../../features/leaflet/getColumnWidths';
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

const BORDER_WIDTH = 1;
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
  const scrollViewRef = useRef<ScrollView>(null);
  const gridRef = useRef<View>(null);
  const viewportWidth = width - 2 * BORDER_WIDTH;
  // A table of one column is a framed warning, which keeps the paragraph size.
  const fontSize = readerContext.fontSize * (table.columnCount > 1 ? TABLE_FONT_RATIO : 1);

  const columnWidths = useMemo(
    () => getColumnWidths(table, { availableWidth: viewportWidth, fontSize: fontSize * fontScale }),
    [table, viewportWidth, fontSize, fontScale],
  );
  const isScrollable = sumWidths(columnWidths) > viewportWidth + 1;

  const tableContext = useMemo(
    (): ReaderContextValue => ({
      ...readerContext,
      fontSize,
      async revealHit(locator) {
        const frame = await measureView(locator, gridRef.current);
        if (frame) {
          const x = Math.max(0, frame.x + frame.width + CELL_PADDING - viewportWidth);
          scrollViewRef.current?.scrollTo({ x, animated: false });
        }
        await readerContext.revealHit(locator);
      },
    }),
    [readerContext, fontSize, viewportWidth],
  );

  // A cell that spans rows is drawn as one slice per row, with no border between its slices. Rows
  // then align without a second layout pass.
  const renderCell = (cell: TableCell, rowIndex: number) => {
    const { columnIndex, columnSpan } = cell;
    const cellWidth = sumWidths(columnWidths.slice(columnIndex, columnIndex + columnSpan));
    // A line never needs sideways scrolling, even in a cell that spans the whole table.
    const textWidth = Math.min(cellWidth, viewportWidth) - 2 * CELL_PADDING;
    const isFirstSlice = rowIndex === cell.rowIndex;
    return (
      <View
        key={columnIndex}
        role={cell.isHeader ? 'columnheader' : 'cell'}
        accessible={!isFirstSlice}
        aria-label={isFirstSlice ? undefined : getCellText(cell)}
        accessibilityLanguage="fr-FR"
        style={[
          styles.cell,
          { width: cellWidth, borderColor: colors.tableBorder },
          columnIndex > 0 && styles.leftBorder,
          isFirstSlice && rowIndex > 0 && styles.topBorder,
          cell.isHeader && { backgroundColor: colors.surfaceMuted },
        ]}
      >
        {isFirstSlice && (
          <View style={{ width: textWidth }}>{renderBlocks(cell.blocks, textWidth)}</View>
        )}
      </View>
    );
  };

  return (
    <View style={styles.container}>
      {isScrollable && <Chip icon={MoveHorizontal} tone="accent" label={t('tableScrollHint')} />}
      <View style={[styles.frame, { borderColor: colors.tableBorder }]}>
        <ScrollView
          ref={scrollViewRef}
          horizontal
          scrollEnabled={isScrollable}
          tabIndex={isScrollable ? 0 : undefined}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
        >
          <ReaderContext value={tableContext}>
            <View ref={gridRef} role="table" collapsable={false}>
              {table.rows.map((cells, rowIndex) => (
                <View key={rowIndex} role="row" style={styles.row}>
                  {cells.map(cell => renderCell(cell, rowIndex))}
                </View>
              ))}
            </View>
          </ReaderContext>
        </ScrollView>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignItems: 'flex-start', gap: 8, marginVertical: 4 },
  frame: { alignSelf: 'stretch', overflow: 'hidden', borderWidth: BORDER_WIDTH, borderRadius: 12 },
  row: { flexDirection: 'row' },
  cell: { padding: CELL_PADDING },
  leftBorder: { borderLeftWidth: BORDER_WIDTH },
  topBorder: { borderTopWidth: BORDER_WIDTH },
});
