export function SourceHealthMenuSection(): null {
  return null;
}
