import type { Schemas } from '../../api/types';
import { BackOfficeScreen } from '../backOffice/BackOfficeScreen';
import { DeclineOrderScreen } from '../backOffice/DeclineOrderScreen';
import { OrdersScreen } from '../backOffice/OrdersScreen';
import type { RouteDefinitions } from '../navigation/types';
import { AboutScreen } from '../settings/AboutScreen';
import { ChangeEmailScreen } from '../settings/ChangeEmailScreen';
import { ChangePasswordScreen } from '../settings/ChangePasswordScreen';
import { ConfirmEmailScreen } from '../settings/ConfirmEmailScreen';
import { DeleteAccountScreen } from '../settings/DeleteAccountScreen';
import { ForgotPasswordScreen } from '../settings/ForgotPasswordScreen';
import { ProfileScreen } from '../settings/ProfileScreen';
import { ResetPasswordScreen } from '../settings/ResetPasswordScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { PlanChangeScreen } from '../subscription/PlanChangeScreen';
import { SubscriptionScreen } from '../subscription/SubscriptionScreen';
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
  Subscription: { reason?: string } | undefined;
  /** `isImmediate`: the plan applies without a platform admin. */
  PlanChange: { offer: Schemas['PlanOffer']; isImmediate: boolean };
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  ChangeEmail: undefined;
  ConfirmEmail: { email: string };
  DeleteAccount: undefined;
  About: undefined;
  BackOffice: undefined;
  Orders: undefined;
  DeclineOrder: { orderId: string; number: number; holderName: string };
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
  Subscription: { component: SubscriptionScreen, titleKey: 'navigation.menu.Subscription' },
  PlanChange: { component: PlanChangeScreen, titleKey: 'subscription.purchase.title' },
  Settings: { component: SettingsScreen, titleKey: 'navigation.menu.Settings' },
  Profile: { component: ProfileScreen, titleKey: 'settings.profile.title' },
  ChangePassword: { component: ChangePasswordScreen, titleKey: 'settings.password.title' },
  ChangeEmail: { component: ChangeEmailScreen, titleKey: 'settings.email.title' },
  ConfirmEmail: { component: ConfirmEmailScreen, titleKey: 'settings.email.title' },
  DeleteAccount: { component: DeleteAccountScreen, titleKey: 'settings.deletion.title' },
  About: { component: AboutScreen, titleKey: 'settings.about.title' },
  BackOffice: { component: BackOfficeScreen, titleKey: 'navigation.menu.BackOffice' },
  Orders: { component: OrdersScreen, titleKey: 'subscription.orders.title' },
  DeclineOrder: { component: DeclineOrderScreen, titleKey: 'subscription.orders.declineTitle' },
};

export type RecoveryParams = {
  ForgotPassword: { email?: string } | undefined;
  ResetPassword: { email: string };
};

/** Shown while signed out. */
export const recoveryRoutes: RouteDefinitions<RecoveryParams> = {
  ForgotPassword: { component: ForgotPasswordScreen, titleKey: 'settings.recovery.title' },
  ResetPassword: { component: ResetPasswordScreen, titleKey: 'settings.password.new' },
};
