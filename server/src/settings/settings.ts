import * as z from 'zod';

const address = z.url({protocol: /^https?$/});

const signingKeys = z.string().transform(list =>
  list.split(',').map(entry => {
    const [id, seed = ''] = entry.trim().split(':');
    return {id: Number(id), seed: Buffer.from(seed, 'base64')};
  }),
);

const schema = z.object({
  databaseUrl: z.url(),
  publicUrl: address.transform(url => url.replace(/\/+$/, '')),
  timeZone: z.string().default('Africa/Casablanca'),
  /** The first signs; all of them verify. */
  passSigningKeys: signingKeys,
  vatPercent: z.coerce.number().min(0).max(100).default(20),
  seller: z.object({
    name: z.string(),
    address: z.string(),
    email: z.email(),
    ice: z.string().regex(/^\d{15}$/),
    taxId: z.string(),
    professionalTax: z.string(),
  }),
  cmi: z
    .object({gatewayUrl: address, clientId: z.string(), storeKey: z.string()})
    .optional(),
  fatourati: z
    .object({
      tokenUrl: address,
      baseUrl: address,
      apiVersion: z.string(),
      clientId: z.string(),
      clientSecret: z.string(),
      merchantCode: z.string(),
      store: z.string(),
      cashierId: z.string(),
      apiKey: z.string(),
      signature: z.enum(['sha256', 'hmac-sha256']),
    })
    .optional(),
});

export type Settings = z.infer<typeof schema>;
export const SETTINGS = Symbol('settings');

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  return schema.parse({
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL,
    timeZone: env.TIME_ZONE,
    passSigningKeys: env.PASS_SIGNING_KEYS,
    vatPercent: env.VAT_PERCENT,
    seller: {
      name: env.SELLER_NAME,
      address: env.SELLER_ADDRESS,
      email: env.SELLER_EMAIL,
      ice: env.SELLER_ICE,
      taxId: env.SELLER_TAX_ID,
      professionalTax: env.SELLER_PROFESSIONAL_TAX,
    },
    cmi: env.CMI_GATEWAY_URL && {
      gatewayUrl: env.CMI_GATEWAY_URL,
      clientId: env.CMI_CLIENT_ID,
      storeKey: env.CMI_STORE_KEY,
    },
    fatourati: env.FATOURATI_BASE_URL && {
      tokenUrl: env.FATOURATI_TOKEN_URL,
      baseUrl: env.FATOURATI_BASE_URL,
      apiVersion: env.FATOURATI_API_VERSION,
      clientId: env.FATOURATI_CLIENT_ID,
      clientSecret: env.FATOURATI_CLIENT_SECRET,
      merchantCode: env.FATOURATI_MERCHANT_CODE,
      store: env.FATOURATI_STORE,
      cashierId: env.FATOURATI_CASHIER_ID,
      apiKey: env.FATOURATI_API_KEY,
      signature: env.FATOURATI_SIGNATURE,
    },
  });
}
