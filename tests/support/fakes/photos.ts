import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { LocalFile } from '../../../src/services/files';
import type { PhotoResult, PhotoService } from '../../../src/services/photos';
import type { FakeFileService } from './files';

/** Returns one new JPEG file per call while `status` is `picked`. */
export class FakePhotoService implements PhotoService {
  status: PhotoResult['status'] = 'picked';
  contents = readFileSync(join(__dirname, 'photo.jpg'));

  constructor(private readonly files: FakeFileService) {}

  takePhoto = async () => this.createResult();
  pickPhotos = async () => this.createResult();

  private createResult(): PhotoResult {
    if (this.status !== 'picked') {
      return { status: this.status };
    }
    const path = `photos/${randomUUID()}.jpg`;
    const file: LocalFile = { area: 'durable', path, mimeType: 'image/jpeg' };
    this.files.writeFile(file, this.contents);
    return { status: 'picked', files: [file] };
  }
}
