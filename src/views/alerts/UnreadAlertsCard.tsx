export function UnreadAlertsCard(): null {
  return null;
}
