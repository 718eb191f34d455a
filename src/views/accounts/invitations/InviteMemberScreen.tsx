import type { ReactElement } from 'react';
import { InvitationForm } from './InvitationForm';

export function InviteMemberScreen(): ReactElement {
  return <InvitationForm kinds={['technician', 'company_admin']} initialKind="technician" />;
}
