import type { ReactElement } from 'react';
import type { Schemas } from '../../../api/types';
import { Avatar } from '../../../components';
import { useImageSource } from '../../../hooks/useImageSource';

interface CompanyAvatarProps {
  company: Schemas['Company'];
  size?: number;
}

/** The company's logo, or its initials when it has none. */
export function CompanyAvatar({ company, size }: CompanyAvatarProps): ReactElement {
  const { source } = useImageSource(
    company.logoId && `/companies/${company.id}/logo?logoId=${company.logoId}`,
  );
  return <Avatar name={company.name} source={source} size={size} />;
}
