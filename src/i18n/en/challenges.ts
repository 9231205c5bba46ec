export const challenges = {
  title: 'Challenges',
  overline: {
    daily: {
      active: 'Today · ends at midnight',
      completed: 'Today · completed',
    },
    weekly: {
      active: 'This week · ends Sunday',
      completed: 'This week · completed',
    },
  },
  reward: '+{{points}} pts',
  qualification: 'A workout counts once you do at least half of its moves.',
  past: {
    title: 'Past',
    detail: 'Missing one never costs points',
    daily: 'Daily · {{dates}}',
    weekly: 'Weekly · {{dates}}',
    withProgress: '{{period}} · {{progress}} of {{target}}',
    completed: 'Completed',
    expired: 'Expired',
    showEarlier: 'Show earlier',
    emptyTitle: 'Nothing here yet',
    emptyBody: 'A new challenge arrives every day, and a bigger one every Monday.',
  },
} as const;
