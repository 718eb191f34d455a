export function ModerationMenuSection(): null {
  return null;
}
