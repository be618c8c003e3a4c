import type { Auth } from 'firebase-admin/auth';

import type { Stack } from './layout';
import { PROJECT_ID } from './settings';

/** The Auth emulator revokes every token as it loads saved users. This takes that back. */
export async function keepSignedIn(stack: Stack, auth: Auth): Promise<void> {
  const api = `${stack.url('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}`;
  const { users } = await auth.listUsers();

  for (const { uid } of users) {
    const response = await fetch(`${api}/accounts:update`, {
      method: 'POST',
      headers: { authorization: 'Bearer owner', 'content-type': 'application/json' },
      body: JSON.stringify({ localId: uid, validSince: '0' }),
    });
    if (!response.ok) throw new Error(await response.text());
  }
}
