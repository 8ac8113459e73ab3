import {
  type Box,
  createCheckBox,
  createSpacer,
  createStack,
  createText,
  type TableColumn,
  type TextStyle,
} from './layout';
import type { Locale } from './locale';

export function createCheckColumn({ labels }: Locale): TableColumn<unknown> {
  return {
    title: labels.check,
    widthPx: 50,
    align: 'right',
    getCell: () => createCheckBox(),
  };
}

export function createTableHeading(title: string, detail = '', style: TextStyle = 'heading'): Box {
  return createStack([createSpacer(12), createText(title, style), createText(detail, 'muted')]);
}
