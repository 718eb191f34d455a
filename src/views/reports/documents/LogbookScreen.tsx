import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  Button,
  Columns,
  DateField,
  Screen,
  Text,
  useFormat,
  useZodForm,
} from '../../../components';
import { useServices } from '../../../hooks/useServices';
import { getToday, toIsoDate } from '../../../utils/dates';
import { requiredDate, withMessage } from '../../../utils/fieldSchemas';
import { LANGUAGES } from '../../../utils/language';
import type { ScreenProps } from '../../navigation/types';
import { LanguageField } from '../LanguageField';

const schema = z
  .object({ from: requiredDate(), to: requiredDate(), language: z.enum(LANGUAGES) })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    ...withMessage('reports.logbook.invertedPeriod'),
  });

export function LogbookScreen({ route, navigation }: ScreenProps<'Logbook'>): ReactElement {
  const { siteId } = route.params;
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const form = useZodForm(schema, {
    from: toIsoDate(dayjs().subtract(1, 'year').startOf('year').toDate()),
    to: getToday(),
    language: useFormat().language,
  });

  function openLogbook({ from, to, language }: z.output<typeof schema>): void {
    navigation.navigate('DocumentViewer', {
      title: t('reports.logbook.title'),
      request: {
        path: `/sites/${siteId}/logbook?from=${from}&to=${to}&language=${language}`,
        downloadName: `logbooks/${siteId}/${language}/${t('reports.logbook.fileName')}-${from}-${to}.pdf`,
        isImmutable: false,
      },
    });
  }

  return (
    <Screen
      actions={
        <Button label={t('reports.logbook.open')} onPress={form.handleSubmit(openLogbook)} />
      }
    >
      <Text color="textSecondary">{t('reports.logbook.explanation')}</Text>
      <Columns minColumnWidth={160}>
        {(['from', 'to'] as const).map((name) => (
          <DateField
            key={name}
            form={form}
            name={name}
            label={t(`reports.logbook.${name}`)}
            maximumDate={getToday()}
            DatePicker={DatePicker}
          />
        ))}
      </Columns>
      <LanguageField form={form} name="language" />
    </Screen>
  );
}
