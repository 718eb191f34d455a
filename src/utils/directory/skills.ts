import type { TFunction } from 'i18next';
import type { Schemas } from '../../api/types';

export const SKILLS = [
  'inspection',
  'repair',
  'risk_assessment',
  'design_study',
  'conventional_installation',
  'ese_installation',
  'earthing',
  'surge_protection',
  'rope_access',
] as const satisfies Schemas['Skill'][];

export function getSkillOptions(t: TFunction): { value: Schemas['Skill']; label: string }[] {
  return SKILLS.map((value) => ({ value, label: t(`directory.skills.${value}`) }));
}
