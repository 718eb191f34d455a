export function SiteContactSection(_props: { siteId: string }): null {
  return null;
}
