import { randomUUID } from 'expo-crypto';

import type { FileVariant, ShootDocument } from '@/lib/api/generated/api.schemas';

const SEPARATOR = '_';
const EXPORT_PREFIX = `export${SEPARATOR}`;

export function buildDocumentKey(shootDocument: ShootDocument, variant: FileVariant): string {
  return [shootDocument.shoot_id, shootDocument.id, variant].join(SEPARATOR);
}

export function isExportKey(key: string): boolean {
  return key.startsWith(EXPORT_PREFIX);
}

/** Null for the key of an export. */
export function parseDocumentKey(key: string): { shootId: string; documentId: string } | null {
  const [shootId = '', documentId = ''] = key.split(SEPARATOR);
  return isExportKey(key) ? null : { shootId, documentId };
}

/** An export is generated for each request, so its key is never reused. */
export function createExportKey(): string {
  return EXPORT_PREFIX + randomUUID();
}
