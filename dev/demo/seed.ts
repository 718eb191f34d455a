import { ApiError } from '../../src/api/errors';
import type { DevelopmentServer } from '../server';
import { seedAccounts } from './accounts';
import { seedAlerts } from './alerts';
import { seedBase } from './base';
import type { DemoContext } from './context';
import { seedFieldwork } from './fieldwork';
import { demoEmails } from './logins';
import { seedMessaging } from './messaging';
import { seedMonitoring } from './monitoring';
import { seedReports } from './reports';
import { seedStudies } from './studies';
import { signIn } from './users';

// Each seeder may read what the earlier ones created.
const featureSeeders = [
  seedAccounts,
  seedFieldwork,
  seedStudies,
  seedReports,
  seedMonitoring,
  seedAlerts,
  seedMessaging,
];

export async function hasDemoData(server: DevelopmentServer): Promise<boolean> {
  try {
    await signIn(server.url, demoEmails.platformAdmin);
    return true;
  } catch (error) {
    if (error instanceof ApiError && error.status === 401) {
      return false;
    }
    throw error;
  }
}

/**
 * Fills an empty database through the API. A feature that fails is reported and sets the exit code,
 * and the other features are still seeded.
 */
export async function seedDemoData(
  server: DevelopmentServer,
  language: DemoContext['language'],
): Promise<DemoContext> {
  const context = await seedBase(server, language);
  for (const seedFeature of featureSeeders) {
    await seedFeature(context).catch((error: unknown) => {
      console.error(`${seedFeature.name} failed:`, error);
      process.exitCode = 1;
    });
  }
  return context;
}
