import { router } from 'expo-router';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { useUploadedImage } from '../../hooks/useImages';
import { useIsPending } from '../../hooks/useSyncStatus';
import { useWorkshop } from '../../hooks/useWorkshop';
import {
  createThemedStyles,
  Icon,
  ListRow,
  PendingMark,
  radius,
  RowGroup,
  spacing,
  Text,
} from '../ui';

const LOGO_SIZE = 56;

export function WorkshopCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, name, address, phone, logoUri } = useWorkshop();
  const logo = useUploadedImage(logoUri);
  const isPending = useIsPending(id);
  return (
    <RowGroup>
      <ListRow
        leading={
          <View style={styles.frame}>
            {logo ? (
              <Image
                source={{ uri: logo }}
                alt={t('settings.details.logo')}
                resizeMode="contain"
                style={styles.logo}
              />
            ) : (
              <Icon icon={Warehouse} size={26} color="primary" />
            )}
          </View>
        }
        title={<Text variant="heading">{name}</Text>}
        subtitle={[address, phone].filter(Boolean).join('\n') || t('settings.details.placeholder')}
        trailing={isPending && <PendingMark />}
        hasChevron
        onPress={() => router.navigate('/settings/details')}
      />
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    width: LOGO_SIZE,
    height: LOGO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.input,
    backgroundColor: colors.primarySurface,
  },
  logo: { width: LOGO_SIZE, height: LOGO_SIZE },
}));
