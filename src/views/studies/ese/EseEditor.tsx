import { type ReactElement, useMemo } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListGroup,
  Notice,
  NumberField,
  Section,
  SwitchField,
  Text,
  useOverlays,
} from '../../../components';
import type { Offset } from '../../../utils/geo';
import type { EseValues } from '../../../utils/studies/eseForm';
import { buildEseLayout, suggestMastOffset } from '../../../utils/studies/eseLayout';
import { EditorFrame } from '../editor/EditorFrame';
import { ItemSheet, useItemSelection } from '../editor/ItemSheet';
import { PreviewArea } from '../editor/PreviewArea';
import { LevelField, StudyNameField } from '../editor/StudyFields';
import type { EditorProps } from '../editor/useStudyEditor';
import { MethodSection } from '../shared/MethodSection';
import { PointFields, RodFields, RodSizeFields } from './EseFields';
import { EseOverview } from './EseOverview';
import { EseRules } from './EseRules';
import { EseVerdict } from './EseVerdict';
import { OutlineButton } from './OutlineButton';
import { PINS } from './pins';
import { PointList } from './PointList';
import { RemedyChips } from './RemedyChips';
import { RodList } from './RodList';
import { useLayoutEditor } from './useLayoutEditor';

export function EseEditor({ editor }: EditorProps): ReactElement {
  const { t } = useTranslation();
  const { showActionSheet } = useOverlays();
  const form = useFormContext<{ inputs: EseValues }>();
  const { errors } = useFormState({ control: form.control });
  const layoutEditor = useLayoutEditor();
  const selections = { masts: useItemSelection(), points: useItemSelection() };
  const { preview, site } = editor;
  const calculation = preview.calculation?.kind === 'ese' ? preview.calculation : undefined;
  const values = useWatch({ control: form.control, name: 'inputs' });
  const layout = useMemo(() => buildEseLayout(values, calculation), [values, calculation]);
  const pointListError = errors.inputs?.points?.message;

  function addRod(): void {
    layoutEditor.addMast(suggestMastOffset(layout));
    selections.masts.open(layout.masts.length);
  }

  function addPoint(): void {
    layoutEditor.addPoint({ eastM: 0, northM: 0 });
    selections.points.open(layout.points.length);
  }

  function offerItemsAt(offset: Offset): void {
    const pointAction = {
      label: t('studies.ese.addPointHere'),
      icon: PINS.unknown.icon,
      onPress: () => layoutEditor.addPoint(offset),
    };
    const rodAction = {
      label: t('studies.ese.addRodHere'),
      icon: PINS.rod.icon,
      onPress: () => layoutEditor.addMast(offset),
    };
    const actions = [
      ...(layoutEditor.canAddPoint ? [pointAction] : []),
      ...(layoutEditor.canAddMast ? [rodAction] : []),
    ];
    if (actions.length > 0) {
      showActionSheet({ title: t('studies.ese.addHere'), actions });
    }
  }

  return (
    <EditorFrame
      editor={editor}
      hasSummary={false}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('studies.ese.addRod')}
            isDisabled={!layoutEditor.canAddMast}
            onPress={addRod}
          />
          <Button label={t('studies.editor.save')} onPress={editor.save} />
        </>
      }
    >
      <EseOverview
        layout={layout}
        calculation={calculation}
        isUpdating={preview.isUpdating}
        mapHint={t(
          site.locationPrecision === 'locality'
            ? 'studies.ese.approximateHint'
            : 'studies.ese.mapHint',
        )}
        editing={{
          onAdd: offerItemsAt,
          onMove: layoutEditor.moveItem,
          onSelect: (listName, index) => selections[listName].open(index),
        }}
      />
      <PreviewArea preview={preview}>
        {calculation && <EseVerdict calculation={calculation} />}
      </PreviewArea>
      <LevelField studies={editor.studies} />
      {layout.masts.length === 1 && <RodSizeFields index={0} />}
      {calculation && <RemedyChips calculation={calculation} onApply={layoutEditor.raiseMasts} />}
      <RodList
        layout={layout}
        onSelect={selections.masts.open}
        isInvalid={(index) => Boolean(errors.inputs?.masts?.[index])}
      />
      <ListGroup>
        <SwitchField
          form={form}
          name="inputs.isRadiusReduced"
          label={t('studies.ese.reduction')}
          description={t('studies.ese.reductionHint')}
        />
      </ListGroup>
      <NumberField
        form={form}
        name="inputs.buildingHeightM"
        label={t('studies.ese.buildingHeight')}
        unit="m"
        isOptional
      />

      <Section
        title={t('studies.ese.points')}
        action={
          layoutEditor.canAddPoint
            ? { label: t('studies.ese.addPoint'), onPress: addPoint }
            : undefined
        }
      >
        {layout.points.length > 0 && (
          <PointList
            layout={layout}
            onSelect={selections.points.open}
            isInvalid={(index) => Boolean(errors.inputs?.points?.[index])}
          />
        )}
        {pointListError ? <Notice tone="alert" message={pointListError} /> : null}
        <OutlineButton site={site} onApply={layoutEditor.replaceCorners} />
        {!layout.origin.isGeoreferenced && (
          <Text variant="caption" color="textSecondary">
            {t('studies.ese.noPosition')}
          </Text>
        )}
      </Section>
      <StudyNameField />
      {calculation && <EseRules calculation={calculation} />}
      <MethodSection method="nf_c_17_102_2011" />

      <ItemSheet
        selection={selections.masts}
        title={t('studies.ese.rod')}
        onRemove={layout.masts.length > 1 ? layoutEditor.removeMast : undefined}
      >
        {(index) => <RodFields index={index} />}
      </ItemSheet>
      <ItemSheet
        selection={selections.points}
        title={t('studies.ese.point')}
        onRemove={layoutEditor.removePoint}
      >
        {(index) => <PointFields index={index} />}
      </ItemSheet>
    </EditorFrame>
  );
}
