import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { getMissingConstants } from '../../services/calculation/door';
import { joinDetails } from '../../utils';
import { useLifecycleActions } from '../catalog/useLifecycleActions';
import { ActionMenu, Banner, Button, Screen, SegmentedControl } from '../ui';
import type { OpenedModel } from './editorTypes';
import { GeneralTab } from './GeneralTab';
import { LayoutTab } from './LayoutTab';
import { PartsTab } from './PartsTab';
import { TestSizeCard } from './TestSizeCard';
import { EDITOR_TABS, useModelEditor } from './useModelEditor';
import { ValuesTab } from './ValuesTab';

export function ModelEditor({ openedModel }: { openedModel: OpenedModel }): ReactElement {
  const { t } = useTranslation();
  const storedModel = useCatalog().models[openedModel.model.id];
  const { isDeleting, getActions, createLifecycleItem } = useLifecycleActions();
  const { form, preview, tab, setTab, testSize, setTestSize, changeModel, saveModel, leaveEditor } =
    useModelEditor(openedModel);
  const { model, system } = preview;
  const isNew = openedModel.baseRevision === null;
  const missingConstants = getMissingConstants(model, system);
  const canCalibrate = !isNew && missingConstants.some(({ calibration }) => calibration !== null);
  const tabProps = { preview, onChange: changeModel };

  const menu = !isNew && storedModel && (
    <ActionMenu
      title={storedModel.name}
      actions={[
        {
          label: t('common.duplicate'),
          icon: Copy,
          onPress: () => router.navigate({ pathname: '/models/new', params: { copyOf: model.id } }),
        },
        ...getActions({ ...createLifecycleItem('models', storedModel), onDeleted: leaveEditor }),
      ]}
    />
  );

  return (
    <Screen
      title={isNew ? t('models.editor.newTitle') : openedModel.model.name}
      subtitle={joinDetails([
        system.name,
        storedModel?.active === false ? t('catalog.inactive') : '',
      ])}
      backHref="/models"
      actions={menu}
      scrollKey={tab}
      toolbar={
        <SegmentedControl
          label={t('models.editor.sections')}
          options={EDITOR_TABS.map((value) => ({ value, label: t(`models.editor.tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={<Button label={t('common.save')} onPress={saveModel} />}
    >
      {!isNew && !storedModel && !isDeleting && (
        <Banner tone="danger" title={t('common.notFound')} message={t('common.notFoundMessage')} />
      )}
      {missingConstants.length > 0 && (
        <Banner
          tone="warning"
          icon={Ruler}
          message={t('models.editor.missingConstants', { count: missingConstants.length })}
          action={
            canCalibrate
              ? {
                  label: t('catalog.system.calibrate'),
                  onPress: () =>
                    router.navigate(`/systems/${system.id}/calibrate?modelId=${model.id}`),
                }
              : undefined
          }
        />
      )}
      <TestSizeCard preview={preview} testSize={testSize} onChange={setTestSize} />
      {tab === 'general' && <GeneralTab {...tabProps} form={form} isNew={isNew} />}
      {tab === 'parts' && <PartsTab {...tabProps} />}
      {tab === 'values' && <ValuesTab {...tabProps} />}
      {tab === 'layout' && <LayoutTab {...tabProps} />}
    </Screen>
  );
}
