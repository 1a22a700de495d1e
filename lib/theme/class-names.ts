import { type ClassValue, clsx } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

import { radius, typography } from '@/theme.config';

// Without this, tailwind-merge takes `text-title` for a colour and drops it beside `text-content`.
const mergeTailwindClasses = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radius) },
    classGroups: { 'font-size': [{ text: Object.keys(typography) }] },
  },
});

export function mergeClassNames(...classNames: ClassValue[]): string {
  return mergeTailwindClasses(clsx(classNames));
}
