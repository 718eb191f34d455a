import type { LocationResult, LocationService } from '../../../src/services/location';

export class FakeLocationService implements LocationService {
  result: LocationResult = { status: 'refused' };

  getCurrentLocation = async () => this.result;
}
