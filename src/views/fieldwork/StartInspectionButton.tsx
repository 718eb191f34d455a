export function StartInspectionButton(_props: { siteId: string }): null {
  return null;
}
