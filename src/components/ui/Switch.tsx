import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress } from './useAsyncPress';

interface ToggleProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => unknown;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <View style={[styles.thumb, isOn && styles.thumbOn]} />
    </View>
  );
}

function ToggleTexts({
  label,
  description,
}: Pick<ToggleProps, 'label' | 'description'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.texts}>
      <Text weight="medium">{label}</Text>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

interface ToggleControlProps extends Omit<ToggleProps, 'description'> {
  role: 'switch' | 'checkbox';
  style: ViewStyle;
  children: ReactNode;
}

function ToggleControl({
  label,
  value,
  onChange,
  ...touchableProps
}: ToggleControlProps): ReactElement {
  const { handlePress } = useAsyncPress(() => onChange(!value));
  return (
    <Touchable {...touchableProps} aria-label={label} aria-checked={value} onPress={handlePress} />
  );
}

/** A bare switch. `label` is read by screen readers only. */
export function Switch({ label, value, onChange }: Omit<ToggleProps, 'description'>): ReactElement {
  const styles = useStyles();
  return (
    <ToggleControl
      role="switch"
      label={label}
      value={value}
      onChange={onChange}
      style={styles.target}
    >
      <SwitchTrack isOn={value} />
    </ToggleControl>
  );
}

/** A labelled switch that fills a row of a `RowGroup`. */
export function SwitchRow({ label, description, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <ToggleControl role="switch" label={label} value={value} onChange={onChange} style={styles.row}>
      <ToggleTexts label={label} description={description} />
      <SwitchTrack isOn={value} />
    </ToggleControl>
  );
}

export function Checkbox({ label, description, value, onChange }: ToggleProps): ReactElement {
  const styles = useStyles();
  return (
    <ToggleControl
      role="checkbox"
      label={label}
      value={value}
      onChange={onChange}
      style={styles.row}
    >
      <View style={[styles.box, value && styles.boxChecked]}>
        {value && <Icon icon={Check} size={16} color="onPrimary" />}
      </View>
      <ToggleTexts label={label} description={description} />
    </ToggleControl>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
  track: {
    width: 46,
    height: 28,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
    backgroundColor: colors.background,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 1.5,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: 16, height: 16, borderRadius: radius.pill, backgroundColor: colors.textMuted },
  thumbOn: { width: 22, height: 22, backgroundColor: colors.onPrimary },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.textMuted,
  },
  boxChecked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
