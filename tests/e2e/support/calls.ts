import { callApi, createShoot, createUser } from '@/tests/e2e/support/api';
import { addMember } from '@/tests/e2e/support/crew';
import { readMail } from '@/tests/e2e/support/mails';
import { createEntry } from '@/tests/e2e/support/schedule';

export function sendCall(editor, shoot) {
  return callApi(editor, 'POST', `/shoots/${shoot.id}/calls/${shoot.start_date}/send`);
}

/** A shoot that starts tomorrow, with unsent calls: 07:00 for the gaffer and 08:00 for the rest. */
export async function createCalledShoot(shootOverrides = {}) {
  const owner = await createUser({ phone: '+33639981204' });
  const shoot = await createShoot(owner, shootOverrides);
  const gaffer = await addMember(owner, shoot, {
    display_name: 'Maëlle Guérin',
    trades: ['gaffer'],
  });
  const generalEntry = await createEntry(owner, shoot);
  const gafferEntry = await createEntry(owner, shoot, {
    call_time: '07:00',
    is_call: true,
    member_ids: [gaffer.id],
  });
  return { owner, shoot, gaffer, generalEntry, gafferEntry };
}

/** The first call mail follows the one with the verification code. */
export async function getCallPageUrl(member) {
  return (await readMail(member, 1)).button.url;
}
