export function DeleteSiteButton(_props: { siteId: string }): null {
  return null;
}
