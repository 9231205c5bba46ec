export const onboarding = {
  step: '{{stepNumber}} of {{stepCount}}',
  stepLabel: 'Step {{stepNumber}} of {{stepCount}}',
  understand: 'I understand',
  profileTitle: 'Who’s training?',
  gearTitle: 'Got any gear?',
  gearSubtitle: 'Tap what you have. No gear is fine too.',
  finish: 'Let’s go',
} as const;
