import type { Installation } from '../../../../api/types';
import type { ZodForm } from '../../../../components';
import type { FormPhotos } from '../../../../hooks/fieldwork/useFormPhotos';
import type {
  inspectionDraftSchema,
  InspectionRules,
} from '../../../../utils/fieldwork/inspectionForm';

/** What every part of the inspection form needs. */
export interface InspectionFormProps {
  form: ZodForm<typeof inspectionDraftSchema>;
  installation: Installation;
  rules: InspectionRules;
  onAddPhoto: FormPhotos['addPhoto'];
}

export interface ItemProps extends InspectionFormProps {
  /** The item's index in the form. */
  index: number;
}
