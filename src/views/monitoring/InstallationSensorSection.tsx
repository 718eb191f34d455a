export function InstallationSensorSection(_props: { installationId: string }): null {
  return null;
}
