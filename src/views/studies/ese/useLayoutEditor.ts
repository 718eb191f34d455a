import { useFieldArray, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../components';
import { parseDecimal } from '../../../utils/decimal';
import type { Offset } from '../../../utils/geo';
import {
  createCornerValues,
  type EseValues,
  formatOffset,
  MAX_MAST_COUNT,
  MAX_POINT_COUNT,
  type Outline,
} from '../../../utils/studies/eseForm';
import type { LayoutListName } from '../../../utils/studies/eseLayout';
import { findUnusedName } from '../../../utils/studies/sharedFields';

export interface LayoutEditor {
  canAddMast: boolean;
  canAddPoint: boolean;
  /** Copies the last rod to `offset`. */
  addMast: (offset: Offset) => void;
  addPoint: (offset: Offset) => void;
  removeMast: (index: number) => void;
  removePoint: (index: number) => void;
  moveItem: (listName: LayoutListName, index: number, offset: Offset) => void;
  replaceCorners: (outline: Outline) => void;
  /** Raises the field to `minimum` on every rod that has less. */
  raiseMasts: (fieldName: 'deltaTUs' | 'heightM', minimum: number) => void;
}

const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function useLayoutEditor(): LayoutEditor {
  const { t } = useTranslation();
  const format = useFormat();
  const { control, getValues, setValue } = useFormContext<{ inputs: EseValues }>();
  const masts = useFieldArray({ control, name: 'inputs.masts' });
  const points = useFieldArray({ control, name: 'inputs.points' });

  return {
    canAddMast: masts.fields.length < MAX_MAST_COUNT,
    canAddPoint: points.fields.length < MAX_POINT_COUNT,
    removeMast: masts.remove,
    removePoint: points.remove,
    addMast(offset) {
      const existing = getValues('inputs.masts');
      const name = findUnusedName(existing, (number) => t('studies.ese.rodName', { number }));
      masts.append(
        { ...existing[existing.length - 1], name, ...formatOffset(offset, format) },
        { shouldFocus: false },
      );
    },
    addPoint(offset) {
      const name = findUnusedName(getValues('inputs.points'), (number) =>
        t('studies.ese.pointName', { number }),
      );
      points.append(
        { name, elevationM: '0', isCorner: false, ...formatOffset(offset, format) },
        { shouldFocus: false },
      );
    },
    moveItem(listName, index, offset) {
      const { eastM, northM } = formatOffset(offset, format);
      setValue(`inputs.${listName}.${index}.eastM`, eastM, AS_USER_EDIT);
      setValue(`inputs.${listName}.${index}.northM`, northM, AS_USER_EDIT);
    },
    replaceCorners(outline) {
      const otherPoints = getValues('inputs.points').filter(({ isCorner }) => !isCorner);
      points.replace([...createCornerValues(outline, format, t), ...otherPoints]);
    },
    raiseMasts(fieldName, minimum) {
      getValues('inputs.masts').forEach((mast, index) => {
        const value = Math.max(parseDecimal(mast[fieldName]) ?? minimum, minimum);
        setValue(`inputs.masts.${index}.${fieldName}`, format.formatInput(value), AS_USER_EDIT);
      });
    },
  };
}
