export const NOTIFICATION_ICONS = {
  call: { icon: 'alarm-outline', tone: 'danger' },
  document: { icon: 'document-text-outline', tone: 'info' },
  shoot: { icon: 'videocam-outline', tone: 'accent' },
  invite: { icon: 'mail-open-outline', tone: 'info' },
  application: { icon: 'briefcase-outline', tone: 'success' },
  match: { icon: 'sparkles-outline', tone: 'accent' },
} as const;
