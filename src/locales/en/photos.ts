export const photos = {
  title: 'Photos',
  add: 'Add photo',
  take: 'Take a photo',
  choose: 'Choose from library',
  position: 'Photo {{current, number}} of {{total, number}}',
  caption: 'Caption of photo {{position, number}}',
  remove: 'Remove photo {{position, number}}',
  removeTitle: 'Remove this photo?',
  removeMessage: 'The photo and its caption will be removed.',
  previous: 'Previous photo',
  next: 'Next photo',
  waiting: 'Waiting to upload',
  uploading: 'Uploading',
  unavailable:
    'This photo is not available yet. It needs a connection, or is still on the phone that took it.',
  refusedTitle: 'Access is turned off',
  refusedMessage:
    'Allow Fulmara to use the camera and photos in the phone’s settings, or carry on without a photo.',
  openSettings: 'Open settings',
  noCamera: 'This device has no camera.',
  failed: 'The photo could not be saved. Check the phone’s free space.',
} as const;
