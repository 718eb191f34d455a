export function SiteInstallationsSection(_props: { siteId: string }): null {
  return null;
}
