import type { en } from '@/lib/i18n/en';
import accounts from '@/lib/i18n/locales/fr/accounts.json';
import applications from '@/lib/i18n/locales/fr/applications.json';
import auth from '@/lib/i18n/locales/fr/auth.json';
import callSheets from '@/lib/i18n/locales/fr/call-sheets.json';
import calls from '@/lib/i18n/locales/fr/calls.json';
import common from '@/lib/i18n/locales/fr/common.json';
import crew from '@/lib/i18n/locales/fr/crew.json';
import documents from '@/lib/i18n/locales/fr/documents.json';
import invites from '@/lib/i18n/locales/fr/invites.json';
import listings from '@/lib/i18n/locales/fr/listings.json';
import matching from '@/lib/i18n/locales/fr/matching.json';
import moderation from '@/lib/i18n/locales/fr/moderation.json';
import network from '@/lib/i18n/locales/fr/network.json';
import notifications from '@/lib/i18n/locales/fr/notifications.json';
import offline from '@/lib/i18n/locales/fr/offline.json';
import positions from '@/lib/i18n/locales/fr/positions.json';
import profiles from '@/lib/i18n/locales/fr/profiles.json';
import schedule from '@/lib/i18n/locales/fr/schedule.json';
import settings from '@/lib/i18n/locales/fr/settings.json';
import shoots from '@/lib/i18n/locales/fr/shoots.json';

// The annotation makes a missing translation a type error.
export const fr: typeof en = {
  accounts,
  applications,
  auth,
  callSheets,
  calls,
  common,
  crew,
  documents,
  invites,
  listings,
  matching,
  moderation,
  network,
  notifications,
  offline,
  positions,
  profiles,
  schedule,
  settings,
  shoots,
};
