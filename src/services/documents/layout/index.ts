export {
  type Box,
  createCheckBox,
  createColumns,
  createDrawing,
  createFigure,
  createImage,
  createParagraphs,
  createRule,
  createSpacer,
  createStack,
  createText,
} from './boxes';
export { renderPages, type Section } from './renderPages';
export { CELL_PADDING_X_PX, PAGE_WIDTH_PX, type TextStyle } from './styles';
export { getTableHeightPx, layOutTable, type Table, type TableColumn } from './table';
