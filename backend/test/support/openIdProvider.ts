import { OAuth2Server } from 'oauth2-mock-server';

/** An OpenID provider on loopback, which signs in whoever asks. */
export async function startOpenIdProvider(): Promise<OAuth2Server> {
  const provider = new OAuth2Server();
  await provider.issuer.keys.generate('RS256');
  await provider.start(0, '127.0.0.1');
  provider.issuer.url = `http://127.0.0.1:${provider.address().port}`;
  return provider;
}
