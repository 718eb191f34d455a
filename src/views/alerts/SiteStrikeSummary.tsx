export function SiteStrikeSummary(_props: { siteId: string }): null {
  return null;
}
