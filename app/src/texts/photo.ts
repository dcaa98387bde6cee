export const photoTexts = {
  teams: {
    label: 'Crest',
    add: 'Add crest',
    change: 'Change crest',
    remove: 'Remove crest',
  },
  athletes: {
    label: 'Photo',
    add: 'Add photo',
    change: 'Change photo',
    remove: 'Remove photo',
  },
  optional: 'Optional',
  picked: 'It is uploaded after you save.',
  queued: 'Waiting to be uploaded.',
  denied:
    'League Manager may not read your photos, so it cannot show them to choose from. Allow access in Settings, or save without a picture.',
  openSettings: 'Open Settings',
  failed: 'That picture could not be read. Try a JPEG or a PNG.',
  notKept: 'Saved without the picture, which could not be kept on this phone.',
};
