import type { ReactElement } from 'react';

import { ListGroup, Section, ValueRow } from '../../../components';
import type { InputRow } from './inputRows';

/** Lists the stored inputs that have a value. */
export function InputList({ title, rows }: { title: string; rows: InputRow[] }): ReactElement {
  return (
    <Section title={title}>
      <ListGroup>
        {rows.flatMap(({ label, value }) =>
          value === undefined ? [] : <ValueRow key={label} label={label} value={value} />,
        )}
      </ListGroup>
    </Section>
  );
}
