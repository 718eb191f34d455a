export function SiteDocumentsTab(_props: { siteId: string }): null {
  return null;
}
