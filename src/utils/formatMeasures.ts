import { formatDecimal, type NumberLanguage } from './formatNumber';

export const MM2_PER_M2 = 1_000_000;

/** Joins the texts that are present with a middle dot. */
export function joinDetails(texts: readonly (string | false | null | undefined)[]): string {
  return texts.filter(Boolean).join(' · ');
}

export function formatSize(size: { widthMm: number; heightMm: number }): string {
  return `${size.widthMm} × ${size.heightMm}`;
}

export function formatAngles(piece: { startAngle: number; endAngle: number }): string {
  return `${piece.startAngle}°–${piece.endAngle}°`;
}

export function formatMetres(lengthMm: number, language: NumberLanguage): string {
  return `${formatDecimal(lengthMm / 1000, language, 2)} m`;
}

export function formatWeight(weightKg: number, language: NumberLanguage): string {
  return `${formatDecimal(weightKg, language, 1)} kg`;
}

/** The area in m² without its unit, for a column that names the unit. */
export function formatArea(areaMm2: number, language: NumberLanguage): string {
  return formatDecimal(areaMm2 / MM2_PER_M2, language, 2);
}

export function formatSquareMetres(areaMm2: number, language: NumberLanguage): string {
  return `${formatArea(areaMm2, language)} m²`;
}
