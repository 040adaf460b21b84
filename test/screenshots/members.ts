import type { Page } from 'playwright-core';

import { createMember } from '../acceptance/support/members';
import { signIn } from '../browser/helpers';

/** For a scenario that changes data, since the others share the seeded members. */
export async function signInNewMember(
  page: Page,
  { suppliers = [], ...memberOptions } = {},
) {
  const member = await createMember(memberOptions);
  for (const supplier of suppliers) {
    await member.http.post('/suppliers', supplier);
  }
  await signIn(page, member.email, member.password);
  return member;
}
