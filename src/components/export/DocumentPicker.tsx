import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DOCUMENT_KINDS, type DocumentKind } from '../../services/documents';
import { Column, createThemedStyles, Icon, radius, Row, spacing, Text, Touchable } from '../ui';
import { DOCUMENT_ICONS } from './documentIcons';

interface DocumentPickerProps {
  value: DocumentKind;
  onChange: (kind: DocumentKind) => void;
}

/** Says who each document is for, what it holds and what it leaves out. */
export function DocumentPicker({ value, onChange }: DocumentPickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column role="radiogroup" aria-label={t('exporting.document')} gap="sm">
      {DOCUMENT_KINDS.map((kind) => {
        const isSelected = kind === value;
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={[styles.tile, isSelected && styles.selectedTile]}>
              <Icon
                icon={DOCUMENT_ICONS[kind]}
                size={22}
                color={isSelected ? 'onPrimary' : 'primary'}
              />
            </View>
            <Column gap="none" fill>
              <View style={styles.title}>
                <Text variant="subheading">{t(`documents.titles.${kind}`)}</Text>
                <Text variant="caption" weight="semibold" color="primary">
                  {t(`exporting.kinds.${kind}.reader`)}
                </Text>
              </View>
              <Text variant="caption">{t(`exporting.kinds.${kind}.contents`)}</Text>
              <Row gap="xs">
                <Icon icon={EyeOff} size={13} color="textMuted" />
                <Text variant="caption" color="textMuted" style={styles.omits}>
                  {t(`exporting.kinds.${kind}.omits`)}
                </Text>
              </Row>
            </Column>
            <Icon
              icon={isSelected ? CircleCheck : Circle}
              color={isSelected ? 'primary' : 'textMuted'}
            />
          </Touchable>
        );
      })}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedCard: { padding: spacing.md - 1, borderWidth: 2, borderColor: colors.primary },
  tile: {
    width: 40,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.primarySurface,
  },
  selectedTile: { backgroundColor: colors.primary },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  omits: { flex: 1 },
}));
