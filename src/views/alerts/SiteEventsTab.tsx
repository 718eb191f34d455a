export function SiteEventsTab(_props: { siteId: string }): null {
  return null;
}
