import type { Schemas } from '../../api/types';
import type { RouteDefinitions } from '../navigation/types';
import { AssignedSitesScreen } from './company/AssignedSitesScreen';
import { CompanyEditorScreen } from './company/CompanyEditorScreen';
import { CompanyMemberScreen } from './company/CompanyMemberScreen';
import { CompanyScreen } from './company/CompanyScreen';
import { DeleteCompanyScreen } from './company/DeleteCompanyScreen';
import { RemoveMemberScreen } from './company/RemoveMemberScreen';
import { AcceptInvitationScreen } from './invitations/AcceptInvitationScreen';
import { InviteMemberScreen } from './invitations/InviteMemberScreen';
import { ShareSiteScreen } from './invitations/ShareSiteScreen';
import { SiteTechniciansScreen } from './team/SiteTechniciansScreen';

export type AccountsParams = {
  Company: undefined;
  /** Without parameters, creates a company. */
  CompanyEditor: { companyId: string } | undefined;
  DeleteCompany: undefined;
  CompanyMember: { memberId: string };
  AssignedSites: { memberId: string };
  RemoveMember: { memberId: string };
  InviteMember: undefined;
  ShareSite: { siteId: string; kind?: Schemas['InvitationKind'] };
  SiteTechnicians: { siteId: string };
  AcceptInvitation: { code?: string } | undefined;
};

export const accountsRoutes: RouteDefinitions<AccountsParams> = {
  Company: { component: CompanyScreen, titleKey: 'navigation.menu.Company' },
  CompanyEditor: { component: CompanyEditorScreen, titleKey: 'accounts.company.editorTitle' },
  DeleteCompany: { component: DeleteCompanyScreen, titleKey: 'accounts.company.delete' },
  CompanyMember: { component: CompanyMemberScreen, titleKey: 'accounts.member.title' },
  AssignedSites: { component: AssignedSitesScreen, titleKey: 'accounts.assignments.title' },
  RemoveMember: { component: RemoveMemberScreen, titleKey: 'accounts.removal.action' },
  InviteMember: { component: InviteMemberScreen, titleKey: 'accounts.company.invite' },
  ShareSite: { component: ShareSiteScreen, titleKey: 'accounts.team.shareTitle' },
  SiteTechnicians: {
    component: SiteTechniciansScreen,
    titleKey: 'accounts.assignments.assignTechnicians',
  },
  AcceptInvitation: {
    component: AcceptInvitationScreen,
    titleKey: 'navigation.menu.AcceptInvitation',
    path: 'invitations/:code',
  },
};
