import {
  type Block,
  type Box,
  type ColumnSize,
  createFigure,
  createSpacer,
  createText,
  joinBlocks,
  resolveWidths,
} from './boxes';
import { type Html, joinHtml, renderElement, trustMarkup } from './html';
import {
  CELL_PADDING_X_PX,
  CELL_PADDING_Y_PX,
  PAGE_WIDTH_PX,
  ROW_BORDER_PX,
  type TextStyle,
} from './styles';

export interface TableColumn<TRow> extends ColumnSize {
  title: string;
  /** Applies when `getCell` returns text or a number. */
  style?: TextStyle;
  getCell: (row: TRow, rowIndex: number) => Box | string | number;
}

/** A table that may continue over pages. Each page repeats its heading and column titles. */
export interface Table {
  /** The height of the heading and the column titles. */
  headHeightPx: number;
  rows: Block[];
  renderRows: (rows: readonly Block[]) => Html;
}

export function layOutTable<TRow>(input: {
  heading?: Box;
  columns: readonly TableColumn<TRow>[];
  rows: readonly TRow[];
}): Table {
  const columns = resolveWidths(input.columns, PAGE_WIDTH_PX);

  function layOutRow(getBox: (column: TableColumn<TRow>) => Box): Block {
    let contentHeightPx = 0;
    const cells = columns.map((column) => {
      const { html, heightPx } = getBox(column)(column.widthPx - 2 * CELL_PADDING_X_PX);
      contentHeightPx = Math.max(contentHeightPx, heightPx);
      return renderElement('td', column.align ? `class="${column.align}"` : '', html);
    });
    return {
      html: renderElement('tr', '', joinHtml(cells)),
      heightPx: contentHeightPx + 2 * CELL_PADDING_Y_PX + ROW_BORDER_PX,
    };
  }

  const heading = (input.heading ?? createSpacer(0))(PAGE_WIDTH_PX);
  const titles = layOutRow((column) => createFigure(column.title, 'label'));
  const widths = columns.map((column) => trustMarkup(`<col style="width:${column.widthPx}px">`));
  const head = joinHtml([...widths, renderElement('thead', '', titles.html)]);
  return {
    headHeightPx: heading.heightPx + titles.heightPx,
    rows: input.rows.map((row, rowIndex) =>
      layOutRow((column) => {
        const cell = column.getCell(row, rowIndex);
        if (typeof cell === 'function') return cell;
        return typeof cell === 'number'
          ? createFigure(cell, column.style)
          : createText(cell, column.style);
      }),
    ),
    renderRows: (rows) =>
      joinHtml([heading.html, renderElement('table', '', joinHtml([head, joinBlocks(rows)]))]),
  };
}

/** A table without rows prints nothing. */
export function getTableHeightPx({ headHeightPx, rows }: Table): number {
  return rows.length === 0 ? 0 : rows.reduce((sum, row) => sum + row.heightPx, headHeightPx);
}
