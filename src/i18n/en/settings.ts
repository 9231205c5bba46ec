export const settings = {
  title: 'Settings',
  profile: {
    title: 'Edit profile',
    defaultName: 'Athlete',
    summary: '{{sport}} · {{goal}}\nAge {{ageBand}}',
  },
  training: 'Training',
  gear: 'My gear',
  sound: {
    title: 'Sound cues',
    subtitle: 'Countdown beeps and whistles',
  },
  forParents: 'For parents',
  safety: {
    title: 'Safety notice',
    accepted: 'Accepted {{date}}',
  },
  privacy: {
    title: 'Everything stays on this phone',
    body: 'No account, no ads, no tracking. The camera never records.',
  },
  version: 'Version {{version}}',
  unsavedChanges: {
    title: 'Save changes?',
    body: 'Your changes aren’t saved yet.',
    save: 'Save changes',
    discard: 'Discard changes',
    cancel: 'Keep editing',
  },
  erase: {
    action: 'Erase all data',
    firstTitle: 'Erase all data?',
    firstBody:
      'This removes your profile, {{workouts}}, {{badges}} and {{points, number}}\u00a0points.',
    workouts_one: '{{count, number}}\u00a0workout',
    workouts_other: '{{count, number}}\u00a0workouts',
    badges_one: '{{count}}\u00a0badge',
    badges_other: '{{count}}\u00a0badges',
    keep: 'Keep my data',
    finalTitle: 'Really erase?',
    finalBody: 'There’s no backup and no undo. Jumpset will start over.',
    confirm: 'Erase everything',
    cancel: 'Cancel',
    failed: 'Couldn’t erase',
    failedDetail: 'Your data is still on this phone. Please try again.',
  },
} as const;
