export const photos = {
  title: 'Photos · %{number} of %{total}',
  position: 'Photo %{number} of %{total}',
  previous: 'Previous photo',
  next: 'Next photo',
  expired: 'Photo expired',
  camera: 'Camera',
  library: 'Library',
  privacy: 'Faces are blurred on your phone. Photos are deleted after 24 hours.',
  progress: 'Blurring faces in photo %{number} of %{total}',
  limit: 'A report takes up to 10 photos.',
  rejected: {
    one: '%{count} photo couldn’t be blurred, so it was left out.',
    other: '%{count} photos couldn’t be blurred, so they were left out.',
  },
  pickerError: 'Couldn’t get the photo. Try again.',
  cameraDenied:
    'Enxuto can’t use the camera. Allow it in your phone’s settings, or use the library.',
  reviewHint: 'Tap anyone who isn’t blurred yet.',
  undo: 'Undo blur',
  remove: 'Remove photo',
  done: 'Done',
};
