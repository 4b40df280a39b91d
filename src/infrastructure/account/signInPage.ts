import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { createURL, parse } from 'expo-linking';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';

import type { SignInPage } from '@/domain/ports/platform';
import { SIGN_IN_RETURN_PATH } from '@/domain/sync/api';

import { readSecret, writeSecret } from './secrets';

async function challengeFor(verifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}

export function hostedSignInPage(origin: string): SignInPage {
  return {
    async open() {
      // An Android browser without Custom Tabs keeps the first page open through a second try.
      const verifier = (await readSecret('verifier')) ?? randomUUID() + randomUUID();
      await writeSecret('verifier', verifier);
      const returnTo = createURL(SIGN_IN_RETURN_PATH);
      const query = new URLSearchParams({ challenge: await challengeFor(verifier), returnTo });
      const result = await openAuthSessionAsync(`${origin}/auth/sign-in?${query}`, returnTo, {
        // In the app's own task on Android, so that its icon leads back to the page.
        createTask: false,
      });
      const code = result.type === 'success' && parse(result.url).queryParams?.code;
      return typeof code === 'string' ? code : null;
    },
    async takeVerifier() {
      const verifier = await readSecret('verifier');
      await writeSecret('verifier', null);
      return verifier;
    },
    handOverToOpener: () => maybeCompleteAuthSession().type === 'success',
  };
}
