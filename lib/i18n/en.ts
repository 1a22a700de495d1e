import accounts from '@/lib/i18n/locales/en/accounts.json';
import applications from '@/lib/i18n/locales/en/applications.json';
import auth from '@/lib/i18n/locales/en/auth.json';
import callSheets from '@/lib/i18n/locales/en/call-sheets.json';
import calls from '@/lib/i18n/locales/en/calls.json';
import common from '@/lib/i18n/locales/en/common.json';
import crew from '@/lib/i18n/locales/en/crew.json';
import documents from '@/lib/i18n/locales/en/documents.json';
import invites from '@/lib/i18n/locales/en/invites.json';
import listings from '@/lib/i18n/locales/en/listings.json';
import matching from '@/lib/i18n/locales/en/matching.json';
import moderation from '@/lib/i18n/locales/en/moderation.json';
import network from '@/lib/i18n/locales/en/network.json';
import notifications from '@/lib/i18n/locales/en/notifications.json';
import offline from '@/lib/i18n/locales/en/offline.json';
import positions from '@/lib/i18n/locales/en/positions.json';
import profiles from '@/lib/i18n/locales/en/profiles.json';
import schedule from '@/lib/i18n/locales/en/schedule.json';
import settings from '@/lib/i18n/locales/en/settings.json';
import shoots from '@/lib/i18n/locales/en/shoots.json';

export const en = {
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
