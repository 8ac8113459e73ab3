import type { ReactElement } from 'react';
import { View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the free space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill = false,
  style,
  ...viewProps
}: StackProps): ReactElement {
  const layout: FlexStyle = {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...viewProps} style={[layout, style]} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap = false,
  style,
  ...stackProps
}: StackProps & { wrap?: boolean }): ReactElement {
  const layout: FlexStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column {...stackProps} gap={gap} align={align} style={[layout, style]} />;
}
