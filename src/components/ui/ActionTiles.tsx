import type { ReactElement } from 'react';

import { Icon, type IconComponent } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { createThemedStyles, radius, spacing } from './theme';
import { Touchable } from './Touchable';
import { useAsyncPress, type PressHandler } from './useAsyncPress';

interface TileAction {
  label: string;
  icon: IconComponent;
  onPress: PressHandler;
  disabled?: boolean;
}

function ActionTile({ label, icon, onPress, disabled }: TileAction): ReactElement {
  const styles = useStyles();
  const { isPending, handlePress } = useAsyncPress(onPress);
  return (
    <Touchable aria-busy={isPending} disabled={disabled} onPress={handlePress} style={styles.tile}>
      <Icon icon={icon} size={22} color="primary" />
      <Text variant="caption" weight="semibold" color="primary" align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A row of up to four shortcuts inside a summary card. */
export function ActionTiles({ actions }: { actions: readonly TileAction[] }): ReactElement {
  return (
    <Row align="stretch">
      {actions.map((action) => (
        <ActionTile key={action.label} {...action} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingTop: 10,
    paddingBottom: spacing.sm,
    borderRadius: radius.input,
    backgroundColor: colors.primarySurface,
  },
  label: { fontSize: 12 },
}));
