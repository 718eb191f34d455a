import type { TFunction } from 'i18next';

import type { Defect, Installation, Schemas } from '../../api/types';

type ItemKey = Schemas['InspectionItemKey'];
type InstallationType = Schemas['InstallationType'];

export function getInstallationName(
  installation: Pick<Installation, 'name' | 'type'>,
  t: TFunction,
): string {
  return installation.name ?? t(`installations.type.${installation.type}`);
}

/** The same checklist key covers a different part on a mesh and in a shielded room. */
export function getItemTextKey(
  key: ItemKey,
  installationType: InstallationType | undefined,
): ItemKey | 'roofMesh' | 'shield' {
  if (key === 'rod_head' && installationType === 'mesh') {
    return 'roofMesh';
  }
  return key === 'down_conductors' && installationType === 'shielded_room' ? 'shield' : key;
}

export function getItemTitle(
  key: ItemKey,
  installationType: InstallationType | undefined,
  t: TFunction,
): string {
  return t(`inspections.item.${getItemTextKey(key, installationType)}.title`);
}

/** Unlike the cached `defect.text`, the title follows a change of language. */
export function getDefectTitle(
  defect: Defect,
  installationType: InstallationType | undefined,
  t: TFunction,
): string {
  return defect.itemKey ? getItemTitle(defect.itemKey, installationType, t) : defect.text;
}
