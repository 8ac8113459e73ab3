import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalog } from '../../hooks/useCatalog';
import { useFormatFormulaError } from '../../hooks/useFormatFormulaError';
import { useServices } from '../../hooks/useServices';
import type { PartRule } from '../../services/api/records';
import {
  createModelScope,
  evaluateModel,
  getGlassLabel,
  getProfileLabel,
  type RuleOutcome,
} from '../../services/calculation/door';
import { listSelectable, listSystemRecords } from '../../services/catalog/listing';
import {
  findBlockingError,
  isRuleRecordMissing,
  listRuleExpressions,
} from '../../services/catalog/modelProblems';
import { createRule } from '../../services/catalog/newRecords';
import { MAX_RULES_PER_MODEL } from '../../services/limits';
import { joinDetails } from '../../utils';
import { useToast } from '../ui';
import type { EditorTabProps } from './editorTypes';
import { FormulaRow } from './FormulaRow';
import { FormulaSection } from './FormulaSection';
import { RuleResult } from './RuleResult';
import { RuleSheet } from './RuleSheet';
import { useConfirmRemoval } from './useConfirmRemoval';

const RULE_KINDS = ['profile', 'glass', 'accessory'] as const;

export function PartsTab({ preview, onChange }: EditorTabProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const catalog = useCatalog();
  const { createId } = useServices();
  const formatFormulaError = useFormatFormulaError();
  const confirmRemoval = useConfirmRemoval();
  const [editedRule, setEditedRule] = useState<PartRule | null>(null);
  const { rules } = preview.model;
  const scope = createModelScope(preview);
  const outcomes = evaluateModel(preview).rules;

  function openNewRule(rule: PartRule): void {
    if (rules.length < MAX_RULES_PER_MODEL) setEditedRule(rule);
    else
      toast.show({
        tone: 'danger',
        message: t('models.rules.tooMany', { max: MAX_RULES_PER_MODEL }),
      });
  }

  function addRule(kind: PartRule['kind']): void {
    const profiles = listSelectable(listSystemRecords(catalog.profiles, preview.system.id), null);
    const onlyProfile = kind === 'profile' && profiles.length === 1 ? profiles[0] : undefined;
    openNewRule(createRule(createId(), kind, onlyProfile?.id ?? null));
  }

  function putRule(rule: PartRule): void {
    const isNew = !rules.some(({ id }) => id === rule.id);
    onChange({
      rules: isNew ? [...rules, rule] : rules.map((other) => (other.id === rule.id ? rule : other)),
    });
    setEditedRule(null);
  }

  function swapRules(first: PartRule, second: PartRule): void {
    const replacements = new Map([
      [first.id, second],
      [second.id, first],
    ]);
    onChange({ rules: rules.map((rule) => replacements.get(rule.id) ?? rule) });
  }

  function describeRule({ kind, refId, lengthExpr, countExpr }: PartRule): string {
    const id = refId ?? '';
    const glassType = catalog.glassTypes[id];
    if (kind === 'glass') return glassType ? getGlassLabel(glassType) : t('models.rules.doorGlass');
    if (kind === 'accessory') return joinDetails([catalog.accessories[id]?.unit, countExpr]);
    const profile = catalog.profiles[id];
    return joinDetails([profile && getProfileLabel(profile), lengthExpr]);
  }

  function findError({
    rule,
    status,
    count,
    length,
    width,
    height,
  }: RuleOutcome): string | undefined {
    if (isRuleRecordMissing(rule, catalog)) return t('models.rules.chooseRecord');
    const error =
      findBlockingError(listRuleExpressions(rule), scope) ??
      count.error ??
      length.error ??
      width.error ??
      height.error;
    // One banner above the list reports missing constants.
    if (error) return error.code === 'missingConstant' ? undefined : formatFormulaError(error);
    return status === 'invalid'
      ? t('doors.errors.invalidPart', { partName: rule.partName })
      : undefined;
  }

  function renderRow(outcome: RuleOutcome, index: number, siblings: RuleOutcome[]): ReactElement {
    const { rule } = outcome;
    const previousRule = siblings[index - 1]?.rule;
    return (
      <FormulaRow
        key={rule.id}
        title={rule.partName}
        subtitle={describeRule(rule)}
        footnote={
          rule.kind === 'glass'
            ? t('models.rules.paneFormulas', { width: rule.widthExpr, height: rule.heightExpr })
            : undefined
        }
        result={<RuleResult outcome={outcome} />}
        error={findError(outcome)}
        onEdit={() => setEditedRule(rule)}
        onRemove={() =>
          confirmRemoval(rule.partName, () =>
            onChange({ rules: rules.filter(({ id }) => id !== rule.id) }),
          )
        }
        extraActions={[
          {
            label: t('common.duplicate'),
            icon: Copy,
            onPress: () => openNewRule({ ...rule, id: createId() }),
          },
          previousRule !== undefined && {
            label: t('models.rules.moveUp'),
            icon: ArrowUp,
            onPress: () => swapRules(rule, previousRule),
          },
        ]}
      />
    );
  }

  return (
    <>
      {RULE_KINDS.map((kind) => (
        <FormulaSection
          key={kind}
          title={t(`models.rules.kinds.${kind}`)}
          emptyMessage={t(`models.rules.empty.${kind}`)}
          addLabel={t(`models.rules.add.${kind}`)}
          onAdd={() => addRule(kind)}
        >
          {outcomes.filter(({ rule }) => rule.kind === kind).map(renderRow)}
        </FormulaSection>
      ))}
      {editedRule && (
        <RuleSheet
          rule={editedRule}
          preview={preview}
          onDone={putRule}
          onClose={() => setEditedRule(null)}
        />
      )}
    </>
  );
}
