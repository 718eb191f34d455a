export function StormChecksSection(): null {
  return null;
}
