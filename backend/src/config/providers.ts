import { capitalised } from '@hyrox/domain/text/words';
import { z } from 'zod';
import { type Environment, readVariables } from './environment';
import { SetupError } from './setupError';

/** Apple issues a key to sign short-lived client secrets with, in place of a fixed secret. */
export interface SigningKey {
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface Provider {
  id: string;
  name: string;
  issuer: string;
  clientId: string;
  credential: string | SigningKey;
}

const KNOWN_ISSUERS: Environment = {
  google: 'https://accounts.google.com',
  apple: 'https://appleid.apple.com',
};

const providerVariables = z.object({
  CLIENT_ID: z.string(),
  CLIENT_SECRET: z.string().optional(),
  ISSUER: z.url({ protocol: /^https?$/, error: "must be the provider's issuer address" }),
  NAME: z.string().optional(),
  TEAM_ID: z.string().optional(),
  KEY_ID: z.string().optional(),
  PRIVATE_KEY: z.string().optional(),
});

function readProvider(environment: Environment, key: string): Provider {
  const id = key.toLowerCase();
  const prefix = `OIDC_${key}_`;
  const issuer = environment[`${prefix}ISSUER`] || KNOWN_ISSUERS[id];
  const given = readVariables(
    providerVariables,
    { ...environment, [`${prefix}ISSUER`]: issuer },
    prefix,
  );
  const { TEAM_ID: teamId, KEY_ID: keyId, PRIVATE_KEY: pem } = given;
  const credential =
    teamId && keyId && pem
      ? { teamId, keyId, privateKey: pem.replaceAll('\\n', '\n') }
      : given.CLIENT_SECRET;
  if (!credential) {
    throw new SetupError(
      `Set ${prefix}CLIENT_SECRET, or all of ${prefix}TEAM_ID, ${prefix}KEY_ID and ${prefix}PRIVATE_KEY.`,
    );
  }
  const name = given.NAME ?? capitalised(id);
  return { id, name, issuer: given.ISSUER, clientId: given.CLIENT_ID, credential };
}

/** Each `OIDC_<NAME>_CLIENT_ID` that is set turns one provider on. */
export function readProviders(environment: Environment): Provider[] {
  return Object.keys(environment)
    .filter((name) => environment[name]?.trim())
    .flatMap((name) => /^OIDC_([A-Z0-9]+)_CLIENT_ID$/.exec(name)?.[1] ?? [])
    .sort()
    .map((key) => readProvider(environment, key));
}
