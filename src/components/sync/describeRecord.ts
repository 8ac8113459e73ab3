/** Turns a record into labelled texts, so that a user can read an edit or compare two versions. */
import type { TFunction } from 'i18next';

import type { EditableKind, InputByKind } from '../../services/api/kinds';
import type { Language, PartRule } from '../../services/api/records';
import type { Catalog } from '../../services/calculation/catalog';
import { getProfileLabel } from '../../services/calculation/door';
import {
  formatAngles,
  formatMoney,
  formatPlainDecimal,
  formatSize,
  joinDetails,
} from '../../utils';

export interface DescriptionContext {
  t: TFunction;
  language: Language;
  catalog: Catalog;
}

/** An empty `text` means that the record has no such value. */
export type Fact = [label: string, text: string];

interface Formatters extends DescriptionContext {
  formatAmount: (amount: number | null) => string;
  formatNumber: (value: number | null, unit?: string) => string;
  formatFlag: (isSet: boolean) => string;
}

function describeRule(rule: PartRule, { profiles, glassTypes, accessories }: Catalog): Fact {
  const id = rule.refId ?? '';
  const profile = profiles[id];
  const details = [
    profile ? getProfileLabel(profile) : (glassTypes[id] ?? accessories[id])?.name,
    rule.lengthExpr,
    rule.widthExpr,
    rule.heightExpr,
    `×${rule.countExpr}`,
    rule.kind === 'profile' && formatAngles(rule),
  ];
  return [rule.partName, joinDetails(details)];
}

const DESCRIBERS: {
  [K in EditableKind]: (record: InputByKind[K], formatters: Formatters) => Fact[];
} = {
  doors: (door, { t, catalog, formatAmount, formatNumber }) => [
    [t('doors.form.label'), door.label],
    [t('doors.options.model'), door.snapshot.modelName],
    [t('sync.fields.size'), formatSize(door)],
    ...Object.entries(door.parameters).map(([name, value]): Fact => [name, String(value)]),
    [t('doors.form.quantity'), String(door.qty)],
    [t('doors.options.color'), door.color],
    [t('doors.options.glass'), catalog.glassTypes[door.glassTypeId ?? '']?.name ?? ''],
    [t('doors.options.accessorySet'), door.snapshot.accessorySetName ?? ''],
    [t('doors.options.hingeSide'), t(`doors.options.${door.hingeSide}`)],
    [t('doors.options.direction'), t(`doors.options.${door.opensInward ? 'inward' : 'outward'}`)],
    [
      t(`doors.price.${door.priceOverride?.mode ?? 'perSet'}`),
      formatAmount(door.priceOverride?.amount ?? null),
    ],
    [t('doors.price.minArea'), formatNumber(door.priceOverride?.minAreaM2 || null, ' m²')],
    [t('doors.options.note'), door.note],
  ],
  projects: ({ discount, ...project }, { t, formatAmount, formatNumber, formatFlag }) => [
    [t('projects.form.name'), project.name],
    [t('projects.form.client'), project.client],
    [t('projects.form.clientPhone'), project.clientPhone],
    [t('projects.form.note'), project.note],
    [t('projects.form.margin'), formatNumber(project.marginPct, '%')],
    [t('projects.status.label'), project.status ? t(`projects.status.${project.status}`) : ''],
    [t('settings.pricing.vatPct'), formatFlag(project.vatOn)],
    [
      t(
        discount?.mode === 'agreedTotal'
          ? 'quote.discount.modes.agreedTotal'
          : 'quote.discount.title',
      ),
      discount?.mode === 'percent'
        ? formatNumber(discount.value, '%')
        : formatAmount(discount?.value ?? null),
    ],
    ...project.extraCharges.map(({ label, amount }): Fact => [label, formatAmount(amount)]),
  ],
  workshop: (workshop, { t, formatAmount, formatNumber }) => [
    [t('settings.details.name'), workshop.name],
    [t('settings.details.address'), workshop.address],
    [t('settings.details.phone'), workshop.phone],
    [t('settings.details.logo'), workshop.logoUri?.slice(-4) ?? ''],
    [t('settings.cutting.kerfMm'), formatNumber(workshop.kerfMm)],
    [t('settings.cutting.endTrimMm'), formatNumber(workshop.endTrimMm)],
    [t('settings.pricing.defaultMarginPct'), formatNumber(workshop.defaultMarginPct, '%')],
    [t('settings.pricing.labourPerM2'), formatAmount(workshop.labourPerM2)],
    [t('settings.pricing.wastePct'), formatNumber(workshop.wastePct, '%')],
    [t('settings.pricing.vatPct'), formatNumber(workshop.vatPct, '%')],
    [t('settings.quote.quoteValidityDays'), formatNumber(workshop.quoteValidityDays)],
    [t('settings.quote.quoteTerms'), workshop.quoteTerms],
    [t('settings.quote.bankDetails'), workshop.bankDetails],
  ],
  systems: (system, { t, formatNumber }) => [
    [t('sync.fields.name'), system.name],
    [t('catalog.material'), t(`catalog.materials.${system.material}`)],
    [t('catalog.system.source'), system.source],
    ...system.constants.map(({ name, label, value }): Fact => [label || name, formatNumber(value)]),
    ...system.colors.map(({ name, surchargePct, active }): Fact => [
      name,
      joinDetails([`+${formatNumber(surchargePct, '%')}`, !active && t('catalog.inactive')]),
    ]),
  ],
  profiles: (profile, { t, formatAmount, formatNumber }) => [
    [t('catalog.profile.code'), profile.code],
    [t('sync.fields.name'), profile.name],
    [t('catalog.material'), t(`catalog.materials.${profile.material}`)],
    [t('catalog.profile.stockLength'), formatNumber(profile.stockLengthMm, ' mm')],
    [t('catalog.profile.weight'), formatNumber(profile.kgPerM, ' kg/m')],
    [t(`catalog.profile.price.${profile.priceMode}`), formatAmount(profile.price)],
  ],
  glassTypes: (glass, { t, formatAmount, formatNumber }) => [
    [t('sync.fields.name'), glass.name],
    [t('catalog.glassType.thickness'), formatNumber(glass.thicknessMm, ' mm')],
    [t('catalog.glassType.price'), formatAmount(glass.pricePerM2)],
  ],
  accessories: (accessory, { t, formatAmount }) => [
    [t('sync.fields.name'), accessory.name],
    [t('catalog.accessory.unit'), accessory.unit],
    [t('catalog.accessory.price'), formatAmount(accessory.unitPrice)],
  ],
  accessorySets: (set, { t, catalog, formatNumber }) => [
    [t('sync.fields.name'), set.name],
    ...set.items.map(({ accessoryId, quantity }): Fact => [
      catalog.accessories[accessoryId]?.name ?? t('sync.kinds.accessories'),
      formatNumber(quantity),
    ]),
  ],
  models: ({ layout, ...model }, { t, catalog }) => [
    [t('sync.fields.name'), model.name],
    [t('models.general.panels'), String(model.panels)],
    [t('models.general.sizeRange'), `${model.minW}–${model.maxW} × ${model.minH}–${model.maxH}`],
    [
      t('models.editor.tabs.layout'),
      joinDetails([layout.transomSplitExpr, ...layout.transomMullionExprs]),
    ],
    [t('models.picture.title'), model.imageUri?.slice(-4) ?? ''],
    [
      t('doors.options.accessorySet'),
      catalog.accessorySets[model.defaultAccessorySetId ?? '']?.name ?? '',
    ],
    ...model.parameters.map(({ name, defaultExpr, minMm, maxMm }): Fact => [
      name,
      `${defaultExpr} (${minMm}–${maxMm})`,
    ]),
    ...model.variables.map(({ name, expr }): Fact => [name, expr]),
    ...model.rules.map((rule) => describeRule(rule, catalog)),
  ],
};

/** Returns each label once, with the values that the record has under it. */
export function describeRecord<K extends EditableKind>(
  kind: K,
  record: InputByKind[K],
  context: DescriptionContext,
): Map<string, string> {
  const { t, language } = context;
  const formatters: Formatters = {
    ...context,
    formatAmount: (amount) => (amount === null ? '' : formatMoney(amount, language)),
    formatNumber: (value, unit = '') =>
      value === null ? '' : formatPlainDecimal(value, language) + unit,
    formatFlag: (isSet) => t(isSet ? 'sync.fields.yes' : 'sync.fields.no'),
  };
  const facts = DESCRIBERS[kind](record, formatters);
  if ('active' in record)
    facts.push([t('sync.fields.active'), formatters.formatFlag(record.active)]);

  const textsByLabel = new Map<string, string>();
  for (const [label, text] of facts) {
    if (text) textsByLabel.set(label, [textsByLabel.get(label), text].filter(Boolean).join('\n'));
  }
  return textsByLabel;
}
