import jsrsasign from 'jsrsasign';

import { generatePemKeyPair } from './generatePemKeyPair.js';

// The extensions by which Apple's library recognizes App Store certificates.
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';

function issueCertificate({ commonName, issuer, isAuthority, markerOid }) {
  const subject = { name: `/CN=${commonName}`, ...generatePemKeyPair('ec') };
  const signer = issuer ?? subject;
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: signer.name },
    subject: { str: subject.name },
    notbefore: '200101000000Z',
    notafter: '21000101000000Z',
    sbjpubkey: subject.publicKey,
    ext: [
      { extname: 'basicConstraints', cA: isAuthority },
      ...(markerOid ? [{ extname: markerOid, extn: '0500' }] : []),
    ],
    sigalg: 'SHA256withECDSA',
    cakey: signer.privateKey,
  });
  return {
    ...subject,
    certificate: Buffer.from(certificate.getEncodedHex(), 'hex').toString('base64'),
  };
}

/** Returns a new leaf, intermediate and root, each with `privateKey` and a base64 `certificate`. */
export function createCertificateChain() {
  const root = issueCertificate({ commonName: 'Fake Root', isAuthority: true });
  const intermediate = issueCertificate({
    commonName: 'Fake Intermediate',
    issuer: root,
    isAuthority: true,
    markerOid: INTERMEDIATE_OID,
  });
  const leaf = issueCertificate({
    commonName: 'Fake App Store',
    issuer: intermediate,
    isAuthority: false,
    markerOid: LEAF_OID,
  });
  return [leaf, intermediate, root];
}
