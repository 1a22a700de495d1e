import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** The id of the row that a form creates. A retry sends the same id, so it makes no second row. */
export function useCreationId(): string {
  return useState(randomUUID)[0];
}
