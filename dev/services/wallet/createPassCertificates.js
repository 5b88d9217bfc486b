import { generateKeyPairSync } from 'node:crypto';

import forge from 'node-forge';

const { pki } = forge;

export function generateRsaKeyPair() {
  return generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
}

function issueCertificate({ subject, issuer, serialNumber }) {
  const certificate = pki.createCertificate();
  certificate.serialNumber = serialNumber;
  certificate.publicKey = pki.publicKeyFromPem(subject.publicKey);
  certificate.validity.notAfter.setFullYear(certificate.validity.notBefore.getFullYear() + 1);
  certificate.setSubject([{ name: 'commonName', value: subject.name }]);
  certificate.setIssuer([{ name: 'commonName', value: issuer.name }]);
  certificate.setExtensions([{ name: 'basicConstraints', cA: subject === issuer }]);
  certificate.sign(pki.privateKeyFromPem(issuer.privateKey), forge.md.sha256.create());
  return pki.certificateToPem(certificate);
}

/** A pass certificate under a generated authority. An iPhone accepts only Apple's authority. */
export function createPassCertificates() {
  const authority = { name: 'Metwell development authority', ...generateRsaKeyPair() };
  const signer = { name: 'Metwell development pass', ...generateRsaKeyPair() };
  return {
    wwdr: issueCertificate({ subject: authority, issuer: authority, serialNumber: '01' }),
    signerCert: issueCertificate({ subject: signer, issuer: authority, serialNumber: '02' }),
    signerKey: signer.privateKey,
  };
}
