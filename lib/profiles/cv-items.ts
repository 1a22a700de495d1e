import { getYear } from 'date-fns/getYear';
import { parseISO } from 'date-fns/parseISO';

import type { CvEntryDetail, ManualProjectDetail, Profile } from '@/lib/api/generated/api.schemas';

export interface CvItem extends ManualProjectDetail {
  /** Null for a manual project. */
  cvEntry: CvEntryDetail | null;
}

/** Merges CV entries and manual projects, latest year first. Within a year, CV entries lead. */
export function buildCvItems({ cv_entries, manual_projects }: Profile): CvItem[] {
  const entryItems = cv_entries.map((cvEntry) => ({
    id: cvEntry.id,
    title: cvEntry.title,
    year: getYear(parseISO(cvEntry.end_date)),
    role: cvEntry.role_label,
    genre: cvEntry.genre,
    cvEntry,
  }));
  const projectItems = manual_projects.map((project) => ({ ...project, cvEntry: null }));
  return [...entryItems, ...projectItems].sort((first, second) => second.year - first.year);
}

export function countVisibleCvItems({ cv_entries, manual_projects }: Profile): number {
  return cv_entries.filter((entry) => !entry.is_hidden).length + manual_projects.length;
}
