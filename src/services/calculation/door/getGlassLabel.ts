import type { GlassTypeSnapshot } from '../../api/records';

/** The name, followed by the thickness unless the name already states it. */
export function getGlassLabel({
  name,
  thicknessMm,
}: Pick<GlassTypeSnapshot, 'name' | 'thicknessMm'>): string {
  if (thicknessMm === null) return name;
  const numbers: string[] = name.replace(/,/g, '.').match(/\d+(?:\.\d+)?/g) ?? [];
  return numbers.map(Number).includes(thicknessMm) ? name : `${name} ${thicknessMm} mm`;
}
