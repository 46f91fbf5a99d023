import { generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** Apple marks its signing certificate and its intermediate with these extensions. */
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const CA_EXTENSION = { extname: 'basicConstraints', cA: true };

export function generateKeyPair() {
  return generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate(name, extensions, issuer?) {
  const { publicKey, privateKey } = generateKeyPair();
  const pem = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: '200101000000Z',
    notafter: '491231000000Z',
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  }).getPEM();
  return { name, privateKey, der: new X509Certificate(pem).raw };
}

const buildMarker = oid => ({ extname: oid, extn: '0500' });
const encodeJson = value => Buffer.from(JSON.stringify(value)).toString('base64url');

/** Creates a chain with the structure of Apple's, and a function that signs a JWS with its leaf. */
export function createCertificateChain() {
  const root = issueCertificate('Test Root', [CA_EXTENSION]);
  const intermediate = issueCertificate(
    'Test CA',
    [CA_EXTENSION, buildMarker(INTERMEDIATE_OID)],
    root,
  );
  const leaf = issueCertificate('Test Signer', [buildMarker(LEAF_OID)], intermediate);
  const x5c = [leaf, intermediate, root].map(({ der }) => der.toString('base64'));

  function signPayload(payload) {
    const content = `${encodeJson({ alg: 'ES256', x5c })}.${encodeJson(payload)}`;
    const key = { key: leaf.privateKey, dsaEncoding: 'ieee-p1363' };
    return `${content}.${sign('sha256', Buffer.from(content), key).toString('base64url')}`;
  }
  return { rootCertificate: root.der, signPayload };
}
