import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatFormulaError } from '../../hooks/useFormatFormulaError';
import type { ModelLayout, OpeningKind } from '../../services/api/records';
import { createModelScope } from '../../services/calculation/door';
import { previewFormula } from '../../services/catalog/modelProblems';
import { MAX_PANELS_PER_MODEL } from '../../services/limits';
import { ListRow, RowGroup, Select, SwitchRow } from '../ui';
import type { EditorTabProps } from './editorTypes';
import { FormulaRow } from './FormulaRow';
import { PositionSheet, type PositionDraft } from './PositionSheet';
import { ResultText } from './RuleResult';

const OPENINGS: OpeningKind[] = ['swing', 'casement', 'awning', 'sliding', 'fixed'];

export function LayoutTab({ preview, onChange }: EditorTabProps): ReactElement {
  const { t } = useTranslation();
  const formatFormulaError = useFormatFormulaError();
  const [draft, setDraft] = useState<PositionDraft | null>(null);
  const { layout, parameters } = preview.model;
  const { transomSplitExpr, transomMullionExprs: mullions } = layout;
  const scope = createModelScope(preview);

  function changeLayout(changes: Partial<ModelLayout>): void {
    onChange({ layout: { ...layout, ...changes } });
  }

  function createSplitDraft(expression: string): PositionDraft {
    return {
      title: t('models.layout.transomSplit'),
      hint: t('models.layout.transomSplitHint'),
      expression,
      onDone: (nextExpression) => changeLayout({ transomSplitExpr: nextExpression }),
    };
  }

  /** An `index` past the last mullion adds one. */
  function createMullionDraft(index: number): PositionDraft {
    return {
      title: t('models.layout.mullion', { number: index + 1 }),
      hint: t('models.layout.mullionHint'),
      expression: mullions[index] ?? '',
      onDone: (expression) =>
        changeLayout({
          transomMullionExprs: [
            ...mullions.slice(0, index),
            expression,
            ...mullions.slice(index + 1),
          ],
        }),
    };
  }

  function toggleTransom(hasTransom: boolean): void {
    if (hasTransom) setDraft(createSplitDraft(parameters[0]?.name ?? ''));
    else changeLayout({ transomSplitExpr: null, transomMullionExprs: [] });
  }

  function renderPosition(
    position: PositionDraft,
    frameSizeMm: number,
    onRemove?: () => void,
  ): ReactElement {
    const { value, error } = previewFormula(position.expression, scope);
    const rangeError =
      value !== null && (value <= 0 || value >= frameSizeMm)
        ? t('models.layout.outsideFrame')
        : undefined;
    return (
      <FormulaRow
        key={position.title}
        title={position.title}
        subtitle={position.expression}
        result={<ResultText text={value} />}
        error={error ? formatFormulaError(error) : rangeError}
        onEdit={() => setDraft(position)}
        onRemove={onRemove}
      />
    );
  }

  return (
    <>
      <Select
        label={t('models.layout.opening')}
        hint={t('models.layout.hint')}
        options={OPENINGS.map((value) => ({ value, label: t(`models.layout.openings.${value}`) }))}
        value={layout.opening}
        onChange={(opening) => changeLayout({ opening })}
      />
      <RowGroup>
        <SwitchRow
          label={t('models.layout.midrail')}
          value={layout.hasMidrail}
          onChange={(hasMidrail) => changeLayout({ hasMidrail })}
        />
        <SwitchRow
          label={t('models.layout.transom')}
          value={transomSplitExpr !== null}
          onChange={toggleTransom}
        />
        {transomSplitExpr !== null &&
          renderPosition(createSplitDraft(transomSplitExpr), preview.heightMm)}
        {mullions.map((_, index) =>
          renderPosition(createMullionDraft(index), preview.widthMm, () =>
            changeLayout({
              transomMullionExprs: mullions.filter((__, otherIndex) => otherIndex !== index),
            }),
          ),
        )}
        {transomSplitExpr !== null && mullions.length < MAX_PANELS_PER_MODEL - 1 && (
          <ListRow
            icon={Plus}
            color="primary"
            title={t('models.layout.addMullion')}
            onPress={() => setDraft(createMullionDraft(mullions.length))}
          />
        )}
      </RowGroup>
      {draft && <PositionSheet draft={draft} preview={preview} onClose={() => setDraft(null)} />}
    </>
  );
}
