import type { ReactElement } from 'react';

import { Stack, Text } from '../../../components';

export function StepHeading({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <Stack gap="xs">
      <Text variant="heading" role="heading">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </Stack>
  );
}
