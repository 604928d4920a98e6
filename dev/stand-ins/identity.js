import axios from 'axios';
import { v4 as createId } from 'uuid';

/** Gets a signed identity token for `<provider>@example.com` from the dev server. */
export function createIdentityStandIn({ apiUrl }) {
  return {
    providers: ['apple', 'google'],
    async requestCredentials(provider) {
      const nonce = provider === 'apple' ? createId() : undefined;
      const { data } = await axios.post(`${apiUrl}/dev/identity/credentials`, {
        provider,
        nonce,
        email: `${provider}@example.com`,
      });
      return { ...data, nonce };
    },
  };
}
