import type { Palette } from '../../services/drawing';
import { useTheme } from '../ui/theme';

export function useDrawingPalette(): Palette {
  const { colors, doorColors } = useTheme();
  return {
    frame: colors.frame,
    glass: colors.glass,
    outline: colors.outline,
    dimension: colors.primary,
    hatch: colors.textMuted,
    background: colors.surface,
    text: colors.text,
    doorFills: doorColors,
  };
}
