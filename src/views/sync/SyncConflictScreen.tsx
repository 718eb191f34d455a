import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AsyncContent,
  Badge,
  Button,
  Notice,
  RadioGroup,
  Row,
  Screen,
  Stack,
  Text,
  useFormat,
} from '../../components';
import { type ResolvableConflict, useConflict } from '../../hooks/sync/useConflict';
import { useAction } from '../../hooks/useAction';
import type { ConflictSide, FieldDifference } from '../../store/queue/conflicts';
import type { ScreenProps } from '../navigation/types';
import { describeField } from './conflict/describeField';

const SIDES: ConflictSide[] = ['local', 'server'];

interface DifferenceChoiceProps {
  conflict: ResolvableConflict;
  difference: FieldDifference;
  side: ConflictSide;
  onChange: (side: ConflictSide) => void;
}

function DifferenceChoice({
  conflict,
  difference,
  side,
  onChange,
}: DifferenceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormat();
  const [label] = describeField(conflict.local, difference.name, t, formatter);
  const options = SIDES.map((value) => {
    const [, valueText] = describeField(conflict[value], difference.name, t, formatter);
    return {
      value,
      label: valueText || t('common.notRecorded'),
      description: t(`sync.conflict.${value}`),
    };
  });
  return (
    <Stack gap="sm">
      <Row isWrapping>
        <Text variant="bodyStrong" role="heading">
          {label}
        </Text>
        {difference.isChangedOnBothSides && (
          <Badge tone="due" label={t('sync.conflict.bothChanged')} />
        )}
      </Row>
      <RadioGroup label={label} options={options} value={side} onChange={onChange} />
    </Stack>
  );
}

export function SyncConflictScreen({
  route,
  navigation,
}: ScreenProps<'SyncConflict'>): ReactElement {
  const { t } = useTranslation();
  const { data, errorMessage, refresh } = useConflict(route.params.recordId);
  const [choices, setChoices] = useState<Record<string, ConflictSide>>({});
  const getSide = ({ name, defaultSide }: FieldDifference): ConflictSide =>
    choices[name] ?? defaultSide;

  const resolution = useAction(
    async ({ differences, resolve }: ResolvableConflict) => {
      const serverDifferences = differences.filter(
        (difference) => getSide(difference) === 'server',
      );
      await resolve(serverDifferences.map(({ name }) => name));
      navigation.goBack();
    },
    // The record may have changed once more.
    { onError: refresh },
  );

  return (
    <Screen
      footer={resolution.errorMessage && <Notice tone="alert" message={resolution.errorMessage} />}
      actions={
        data && <Button label={t('sync.conflict.save')} onPress={() => resolution.run(data)} />
      }
    >
      <AsyncContent data={data} errorMessage={errorMessage} onRetry={refresh}>
        {(conflict) => (
          <>
            <Notice
              message={t(
                conflict.differences.length > 0
                  ? 'sync.conflict.instructions'
                  : 'sync.conflict.identical',
              )}
            />
            {conflict.differences.map((difference) => (
              <DifferenceChoice
                key={difference.name}
                conflict={conflict}
                difference={difference}
                side={getSide(difference)}
                onChange={(side) => setChoices({ ...choices, [difference.name]: side })}
              />
            ))}
          </>
        )}
      </AsyncContent>
    </Screen>
  );
}
