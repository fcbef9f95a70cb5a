import asset from '@assets/locales/en/asset.json';
import checks from '@assets/locales/en/checks.json';
import common from '@assets/locales/en/common.json';
import contacts from '@assets/locales/en/contacts.json';
import history from '@assets/locales/en/history.json';
import home from '@assets/locales/en/home.json';
import insights from '@assets/locales/en/insights.json';
import lock from '@assets/locales/en/lock.json';
import network from '@assets/locales/en/network.json';
import onboarding from '@assets/locales/en/onboarding.json';
import receive from '@assets/locales/en/receive.json';
import review from '@assets/locales/en/review.json';
import send from '@assets/locales/en/send.json';
import settings from '@assets/locales/en/settings.json';
import staking from '@assets/locales/en/staking.json';
import tokens from '@assets/locales/en/tokens.json';
import wallets from '@assets/locales/en/wallets.json';

/** Every user-visible string, keyed by flow: `t('send.title')`. */
export const englishStrings = {
  asset,
  checks,
  common,
  contacts,
  history,
  home,
  insights,
  lock,
  network,
  onboarding,
  receive,
  review,
  send,
  settings,
  staking,
  tokens,
  wallets,
};
