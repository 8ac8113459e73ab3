import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import Plus from 'lucide-react-native/icons/plus';

import type { ButtonProps } from '../ui';

export function createAddDoorAction(projectId: string, t: TFunction): ButtonProps {
  return {
    label: t('projects.detail.addDoor'),
    icon: Plus,
    onPress: () => router.navigate(`/projects/${projectId}/pick-model`),
  };
}
