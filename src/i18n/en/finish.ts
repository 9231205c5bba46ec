export const finish = {
  celebration: {
    title: 'Crushed\nit!',
    points: '+{{points, number}} points',
    moves: '{{completedItems}} of {{totalItems}} moves',
  },
  reveal: {
    overline_one: 'New badge',
    overline_other: '{{count}} new badges',
    dismiss: 'Nice!',
  },
  endedEarly: 'Partial workout',
  pointsLabel: '{{points, number}} points earned',
  belowHalf: 'You still earn points. Streaks count workouts that are at least half done.',
  effort: {
    title: 'How did it feel?',
    hint: 'Pick one',
    missing: 'Rate your effort.',
    option: '{{effort}} {{label}}',
    note: 'Add a note (optional)',
  },
  newBadge: 'New badge',
  challengeDone: {
    daily: 'Daily challenge done',
    weekly: 'Weekly challenge done',
  },
  done: 'Done',
} as const;
