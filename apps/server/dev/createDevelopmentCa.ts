import {
  BasicConstraintsExtension,
  Extension,
  X509CertificateGenerator,
  type X509Certificate,
} from '@peculiar/x509';
import { SignJWT, type JWTPayload } from 'jose';

const KEY_ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
// Apple's verifier requires these marker extensions, whose value is an ASN.1 NULL.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const ASN1_NULL = new Uint8Array([5, 0]);

interface Issuer {
  certificate: X509Certificate;
  privateKey: CryptoKey;
}

/** Without `issuer` the certificate is self-signed. */
async function createCertificate(subject: string, extensions: Extension[], issuer?: Issuer): Promise<Issuer> {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(KEY_ALGORITHM, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date('2000-01-01'),
    notAfter: new Date('2200-01-01'),
    signingAlgorithm: KEY_ALGORITHM,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    extensions,
  });
  return { certificate, privateKey };
}

/** A three-certificate chain in the shape of the App Store's. Its keys exist only in this process. */
export async function createDevelopmentCa() {
  const caExtension = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Development Root', [caExtension]);
  const intermediate = await createCertificate(
    'CN=Development Intermediate',
    [caExtension, new Extension(INTERMEDIATE_OID, false, ASN1_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Development App Store',
    [new Extension(LEAF_OID, false, ASN1_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: Buffer.from(root.certificate.rawData),
    signPayload: (payload: JWTPayload) =>
      new SignJWT(payload).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.privateKey),
  };
}

export type DevelopmentCa = Awaited<ReturnType<typeof createDevelopmentCa>>;
