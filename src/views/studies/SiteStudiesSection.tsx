export function SiteStudiesSection(_props: { siteId: string }): null {
  return null;
}
