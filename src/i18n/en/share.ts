export const share = {
  title: 'Share workout',
  action: 'Share image',
  privacy: 'Your name and age are never on the card.',
  captureFailed: 'Couldn’t make the picture',
  shareFailed: 'Sharing isn’t available',
  failureDetail: 'Your workout is still here.',
  card: {
    unit: 'min',
    sport: '{{sport}} workout',
    points: 'points',
    blocks_one: 'block',
    blocks_other: 'blocks',
    effort: 'effort {{effort}} of 5',
    newBadges_one: 'New badge',
    newBadges_other: '{{count}} new badges',
  },
} as const;
