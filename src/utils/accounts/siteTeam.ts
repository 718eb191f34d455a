import type { Schemas, Site } from '../../api/types';

type SiteMember = Schemas['SiteMember'];

export interface SiteTeam {
  customer?: SiteMember;
  /** The managing company's admins, then its assigned technicians. */
  staff: SiteMember[];
  /** Outside professionals and viewers. */
  guests: SiteMember[];
}

export function groupSiteMembers(members: readonly SiteMember[]): SiteTeam {
  const others = members.filter(({ role }) => role === 'professional' || role === 'viewer');
  const isTechnician = (member: SiteMember): boolean =>
    member.isCompanyMember && member.role === 'professional';
  return {
    customer: members.find(({ role }) => role === 'customer'),
    staff: [...members.filter(({ role }) => role === 'admin'), ...others.filter(isTechnician)],
    guests: others.filter((member) => !isTechnician(member)),
  };
}

/** A site has at most one customer and one company. */
export function listSiteInvitationKinds(site: Site): Schemas['InvitationKind'][] {
  return [
    ...(site.ownerId ? [] : (['site_customer'] as const)),
    ...(site.companyId ? [] : (['site_company'] as const)),
    'site_professional',
    'site_viewer',
  ];
}

/** Returns the companies that manage a site of the customer, each once. */
export function listContractors(
  sites: readonly Site[],
  customerId: string,
): { id: string; name: string }[] {
  const namesById = new Map<string, string>();
  for (const { ownerId, companyId, companyName } of sites) {
    if (ownerId === customerId && companyId && companyName) {
      namesById.set(companyId, companyName);
    }
  }
  return [...namesById].map(([id, name]) => ({ id, name }));
}
