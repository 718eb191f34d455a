import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Installation } from '../../../api/types';
import { Card, ListGroup, Section, Text, useFormat, ValueRow } from '../../../components';

export function DescriptionSections({
  installation,
}: {
  installation: Installation;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatQuantity } = useFormat();
  const { deltaTUs, mastHeightM, installedOn, components, note } = installation;
  const rows = [
    [t('installations.fields.type'), t(`installations.type.${installation.type}`)],
    [t('installations.fields.standard'), t(`installations.standard.${installation.standard}`)],
    [t('installations.fields.equivalentStandard'), installation.equivalentStandard],
    [t('installations.fields.standardEdition'), installation.standardEdition],
    [t('common.protectionLevel'), installation.level],
    [t('installations.fields.maker'), installation.maker],
    [t('installations.fields.model'), installation.model],
    [t('installations.fields.deltaTUs'), deltaTUs && formatQuantity(deltaTUs, 'µs')],
    [t('installations.fields.mastHeightM'), mastHeightM && formatQuantity(mastHeightM, 'm')],
    [t('installations.fields.installedOn'), installedOn && formatDate(installedOn)],
    [
      t('installations.fields.inspectionIntervalMonths'),
      t('installations.intervalMonths', { months: installation.inspectionIntervalMonths }),
    ],
    [
      t('installations.testPoints.title'),
      installation.earthTestPoints.map(({ name }) => name).join(', '),
    ],
  ] as const;

  return (
    <>
      <Section title={t('installations.sections.description')}>
        <ListGroup>
          {rows.map(([label, value]) =>
            value ? <ValueRow key={label} label={label} value={value} /> : null,
          )}
        </ListGroup>
        {note ? (
          <Card title={t('installations.fields.note')}>
            <Text selectable>{note}</Text>
          </Card>
        ) : null}
      </Section>
      {components.length > 0 && (
        <Section title={t('installations.components.title')}>
          <ListGroup>
            {components.map(({ name, quantity }, index) => (
              <ValueRow
                key={index}
                label={name}
                value={quantity ? `× ${formatNumber(quantity)}` : ''}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
