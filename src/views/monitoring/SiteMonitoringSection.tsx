export function SiteMonitoringSection(_props: { siteId: string }): null {
  return null;
}
