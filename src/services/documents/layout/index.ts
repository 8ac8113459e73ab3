export {
  type Box,
  createCheckBox,
  createColumns,
  createDrawing,
  createImage,
  createPairs,
  createParagraphs,
  createRule,
  createSpacer,
  createStack,
  createText,
} from './boxes';
export { renderPages, type Section } from './renderPages';
export { PAGE_WIDTH_PX, type TextStyle } from './styles';
export { getTableHeightPx, layOutTable, type Table, type TableColumn } from './table';
