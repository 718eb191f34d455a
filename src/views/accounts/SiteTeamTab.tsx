export function SiteTeamTab(_props: { siteId: string }): null {
  return null;
}
