import { type Drawing, renderSvg } from '../../drawing';
import { countLines } from './countLines';
import { escapeText, type Html, joinHtml, renderElement, trustMarkup } from './html';
import { CHECK_BOX_SIZE_PX, TEXT_STYLES, type TextStyle } from './styles';

/** Markup with an upper bound on its printed height. */
export interface Block {
  html: Html;
  heightPx: number;
}

/** Content that is laid out once its width is known. */
export type Box = (widthPx: number) => Block;

export type Alignment = 'left' | 'center' | 'right';

export interface ColumnSize {
  /** Columns without a width share the remaining width equally. */
  widthPx?: number;
  align?: Alignment;
}

const RULE_HEIGHTS_PX = { accentRule: 3, strongRule: 1, faintRule: 1 };

export function joinBlocks(blocks: readonly Block[]): Html {
  return joinHtml(blocks.map((block) => block.html));
}

/** An empty `text` takes no space. */
export function createText(text: string, style: TextStyle = 'body'): Box {
  const { sizePx, lineHeightPx } = TEXT_STYLES[style];
  return (widthPx) => ({
    html: renderElement('div', `class="${style}"`, escapeText(text)),
    heightPx: text === '' ? 0 : countLines(text, sizePx, widthPx) * lineHeightPx,
  });
}

/** A number, size, angle or column title. It never wraps, so it needs no measuring. */
export function createFigure(figure: string | number, style: TextStyle = 'body'): Box {
  const html = renderElement('div', `class="${style} figure"`, escapeText(String(figure)));
  return () => ({ html, heightPx: TEXT_STYLES[style].lineHeightPx });
}

/** One box for each line that the user typed, so that a long text can continue on the next page. */
export function createParagraphs(text: string, style: TextStyle = 'body'): Box[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .map((line) => createText(line, style));
}

export function createSpacer(heightPx: number): Box {
  return () => ({ html: renderElement('div', `style="height:${heightPx}px"`), heightPx });
}

export function createRule(kind: keyof typeof RULE_HEIGHTS_PX): Box {
  return () => ({ html: renderElement('div', `class="${kind}"`), heightPx: RULE_HEIGHTS_PX[kind] });
}

export function createCheckBox(isChecked = false): Box {
  const className = isChecked ? 'checkBox checked' : 'checkBox';
  return () => ({
    html: renderElement('div', `class="${className}"`),
    heightPx: CHECK_BOX_SIZE_PX,
  });
}

export function createDrawing(draw: (widthPx: number) => Drawing): Box {
  return (widthPx) => {
    const drawing = draw(widthPx);
    return { html: trustMarkup(renderSvg(drawing)), heightPx: drawing.height };
  };
}

export function createImage(dataUri: string, heightPx: number): Box {
  return (widthPx) => ({
    html: trustMarkup(
      `<img src="${escapeText(dataUri)}" alt="" width="${widthPx}" height="${heightPx}">`,
    ),
    heightPx,
  });
}

export function createStack(boxes: readonly Box[]): Box {
  return (widthPx) => {
    const blocks = boxes.map((box) => box(widthPx));
    return {
      html: joinBlocks(blocks),
      heightPx: blocks.reduce((sum, block) => sum + block.heightPx, 0),
    };
  };
}

export function resolveWidths<TColumn extends ColumnSize>(
  columns: readonly TColumn[],
  totalWidthPx: number,
): (TColumn & { widthPx: number })[] {
  const fixedWidthPx = columns.reduce((sum, column) => sum + (column.widthPx ?? 0), 0);
  const flexibleCount = columns.filter((column) => column.widthPx === undefined).length;
  const sharedWidthPx = Math.floor((totalWidthPx - fixedWidthPx) / flexibleCount);
  return columns.map((column) => ({ ...column, widthPx: column.widthPx ?? sharedWidthPx }));
}

export function createColumns(
  columns: readonly (ColumnSize & { content: Box })[],
  {
    gapPx = 0,
    alignItems = 'flex-start',
  }: { gapPx?: number; alignItems?: 'flex-start' | 'center' | 'flex-end' } = {},
): Box {
  return (totalWidthPx) => {
    const blocks = resolveWidths(columns, totalWidthPx - gapPx * (columns.length - 1)).map(
      ({ content, widthPx, align = 'left' }) => {
        const { html, heightPx } = content(widthPx);
        return {
          html: renderElement('div', `class="${align}" style="width:${widthPx}px"`, html),
          heightPx,
        };
      },
    );
    const style = `gap:${gapPx}px;align-items:${alignItems}`;
    return {
      html: renderElement('div', `class="columns" style="${style}"`, joinBlocks(blocks)),
      heightPx: Math.max(0, ...blocks.map((block) => block.heightPx)),
    };
  };
}
