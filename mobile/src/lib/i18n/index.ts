import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { challenges } from './en/challenges';
import { common } from './en/common';
import { connect } from './en/connect';
import { diagnostics } from './en/diagnostics';
import { disputes } from './en/disputes';
import { gyms } from './en/gyms';
import { ladders } from './en/ladders';
import { profile } from './en/profile';
import { push } from './en/push';
import { race } from './en/race';
import { review } from './en/review';
import { signIn } from './en/signIn';
import { weighIn } from './en/weighIn';

const translation = {
  challenges,
  common,
  connect,
  diagnostics,
  disputes,
  gyms,
  ladders,
  profile,
  push,
  race,
  review,
  signIn,
  weighIn,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native draws strings as text, so escaping would show the entities.
  interpolation: { escapeValue: false },
});
