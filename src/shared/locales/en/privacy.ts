export const privacy = {
  title: 'Privacy',
  locationTitle: 'Your location',
  location:
    'It’s optional, used only on your phone to find nearby spots, and never sent. Turning it off erases it.',
  reportsTitle: 'Reports and suggestions',
  reports:
    'Reports are public and carry no name. We keep them for 30 days and translate notes on our own server. A suggested spot goes to the curator with the pin you placed.',
  photosTitle: 'Photos',
  photos:
    'Faces are blurred and location data is removed on your phone before a photo is sent. Photos are public and deleted after 24 hours.',
  deviceTitle: 'A random ID',
  device:
    'What you send carries a random ID, used only to limit how often you can send. Our server erases it after 25 hours and doesn’t log your IP address.',
  localTitle: 'Favourites, alerts and settings',
  local: 'They stay on your phone. A widget asks our server for the spot it shows.',
  maps: 'Google draws the map. It receives your IP address, the area on screen, device identifiers, and usage and crash data. Enxuto never centres the map on you.',
  faceDetection:
    'It finds faces on your phone. Photos aren’t sent to Google, but usage and performance data is, with an ID for this install.',
  googlePolicy: 'Google’s privacy policy',
};
