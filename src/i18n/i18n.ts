import { createInstance } from 'i18next';
import { badges } from './en/badges';
import { challenges } from './en/challenges';
import { common } from './en/common';
import { finish } from './en/finish';
import { history } from './en/history';
import { home } from './en/home';
import { library } from './en/library';
import { onboarding } from './en/onboarding';
import { player } from './en/player';
import { preview } from './en/preview';
import { settings } from './en/settings';
import { share } from './en/share';

const translation = {
  ...common,
  badges,
  challenges,
  finish,
  history,
  home,
  library,
  onboarding,
  player,
  preview,
  settings,
  share,
};

export type Translation = typeof translation;

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML, so escaping would corrupt a nickname such as "O'Neil".
  interpolation: { escapeValue: false },
});

// The built-in formatter constructs an `Intl.NumberFormat` for each distinct set of other
// variables in a string, which is one for every History row.
const numberFormat = new Intl.NumberFormat('en');
i18n.services.formatter?.add('number', (value: number) => numberFormat.format(value));
