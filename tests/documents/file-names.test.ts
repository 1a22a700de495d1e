import { buildUploadFormValues } from '@/lib/documents/upload-form';
import { buildSafeFileName } from '@/lib/files/file-name';

function buildValues(name: string | null) {
  return buildUploadFormValues({ uri: 'file:///picked', name, sizeBytes: 1, formPart: new Blob() });
}

test.each([
  ['Plan d’accès.pdf', 'application/pdf', 'Plan d’accès.pdf'],
  ['repérage 🎬.JPEG', 'image/jpeg', 'repérage 🎬.JPEG'],
  ['scan', 'application/pdf', 'scan.pdf'],
  ['Planning v1.2', 'application/pdf', 'Planning v1.2.pdf'],
  ['page.html', 'application/pdf', 'page.html.pdf'],
  ['J1+J2 #3?.pdf', 'application/pdf', 'J1+J2 #3_.pdf'],
  ['[Final] "v2".pdf', 'application/pdf', '_Final_ _v2_.pdf'],
  ['../Crew 24/7.ics', 'text/calendar', '_Crew 24_7.ics'],
  ['.pdf', 'application/pdf', '_.pdf'],
  [`${'é'.repeat(125)}.pdf`, 'application/pdf', `${'é'.repeat(80)}.pdf`],
])('%s of type %s is saved as %s', (name, mime, expectedName) => {
  expect(buildSafeFileName(name, mime)).toBe(expectedName);
});

test('picked file without a name gets a generated one', () => {
  expect(buildValues(null).name).toMatch(/^Photo \d+ \w+ \d{4}/);
});

test.each([
  ['Call_sheet_day3.pdf', 'call_sheet'],
  ['Feuille de service été.pdf', 'call_sheet'],
  ['Plan de travail v4.pdf', 'schedule'],
  ['IMG_5195.HEIC', 'photo'],
  ['Plan d’accès.pdf', 'pdf'],
  ['scan', 'other'],
])('%s suggests the category %s', (name, expectedCategory) => {
  expect(buildValues(name).category).toBe(expectedCategory);
});
