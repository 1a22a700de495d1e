import { createUser } from '@/tests/e2e/support/api';
import { findText } from '@/tests/e2e/support/interactions';
import { captureScreen, signInSeedUser, test } from '@/tests/screenshots/support';

for (const [state, getUser] of [
  ['active', () => signInSeedUser('maelle')],
  ['inactive', createUser],
]) {
  test(`match preferences: ${state}`, async ({ openApp, t }) => {
    const page = await openApp(await getUser(), '/settings/matching');
    await findText(page, t(`matching.${state}`)).waitFor();
    await captureScreen(page, `matching/${state}`);
  });
}
