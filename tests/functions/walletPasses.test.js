import { createHash, createPublicKey, verify, X509Certificate } from 'node:crypto';

import { jwtVerify } from 'jose';
import JSZip from 'jszip';
import mapValues from 'lodash/mapValues.js';
import forge from 'node-forge';

import { matchRefusal } from '../support/functions.js';
import { createTestServerWithSite } from '../support/site.js';

const { asn1, pkcs7, pki } = forge;
const MARKUP_NAME = '<script>"Lena"</script>\nFischer';

const server = createTestServerWithSite();

async function createPass(wallet, profile) {
  const user = await server.createUser(profile);
  const { url: passUrl } = await server.callFunction('createWalletPass', { wallet }, user);
  const { url: cardUrl } = await server.callFunction('getCardLink', {}, user);
  return { passUrl, cardUrl };
}

describe('the Apple pass', () => {
  async function downloadPass(profile) {
    const { passUrl, cardUrl } = await createPass('apple', profile);
    const response = await fetch(passUrl);
    const archive = await JSZip.loadAsync(Buffer.from(await response.arrayBuffer()));
    const files = {};
    for (const [name, file] of Object.entries(archive.files))
      files[name] = await file.async('nodebuffer');
    return { files, cardUrl, contentType: response.headers.get('content-type') };
  }

  const computeSha1 = (bytes) => createHash('sha1').update(bytes).digest('hex');

  /** A PKCS #7 signature covers the DER set of attributes, one of which is the content's digest. */
  function parseSignature(signatureFile) {
    const { certificates, rawCapture } = pkcs7.messageFromAsn1(
      asn1.fromDer(signatureFile.toString('binary')),
    );
    const attributeSet = asn1.create(
      asn1.Class.UNIVERSAL,
      asn1.Type.SET,
      true,
      rawCapture.authenticatedAttributes,
    );
    return {
      signer: new X509Certificate(pki.certificateToPem(certificates.at(-1))),
      signedAttributes: Buffer.from(asn1.toDer(attributeSet).getBytes(), 'binary'),
      signature: Buffer.from(rawCapture.signature, 'binary'),
    };
  }

  test('has the type and the icon that Wallet requires', async () => {
    const { files, contentType } = await downloadPass();

    expect(contentType).toBe('application/vnd.apple.pkpass');
    expect(Object.keys(files)).toContain('icon.png');
  });

  test('lists the SHA-1 of every file in its manifest', async () => {
    const { 'manifest.json': manifest, signature, ...contentFiles } = (await downloadPass()).files;

    expect(JSON.parse(manifest)).toEqual(mapValues(contentFiles, computeSha1));
  });

  test('signs the manifest with a certificate from the configured authority', async () => {
    const { files } = await downloadPass();

    const { signer, signedAttributes, signature } = parseSignature(files.signature);

    expect(signedAttributes.toString('hex')).toContain(computeSha1(files['manifest.json']));
    expect(verify('sha1', signedAttributes, signer.publicKey, signature)).toBe(true);
    expect(signer.verify(new X509Certificate(server.config.appleWallet.wwdr).publicKey)).toBe(true);
  });

  test('has the card link as its code', async () => {
    const { files, cardUrl } = await downloadPass();

    expect(JSON.parse(files['pass.json']).barcodes).toMatchObject([
      { format: 'PKBarcodeFormatQR', message: cardUrl },
    ]);
  });

  test('keeps markup and a line break in a name as text', async () => {
    const { files } = await downloadPass({ name: MARKUP_NAME });

    expect(JSON.parse(files['pass.json']).generic.primaryFields).toEqual([
      { key: 'name', value: MARKUP_NAME },
    ]);
  });
});

describe('the Google pass', () => {
  async function verifySaveLink(profile) {
    const { passUrl, cardUrl } = await createPass('google', profile);
    const { privateKey, serviceAccountEmail } = server.config.googleWallet;
    const jwt = passUrl.split('/').at(-1);
    const { payload: claims } = await jwtVerify(jwt, createPublicKey(privateKey), {
      issuer: serviceAccountEmail,
      audience: 'google',
    });
    return { jwt, cardUrl, claims, pass: claims.payload.genericObjects[0] };
  }

  test('is signed by the service account and has the card link as its code', async () => {
    const { claims, pass, cardUrl } = await verifySaveLink();

    expect(claims.typ).toBe('savetowallet');
    expect(pass.barcode).toEqual({ type: 'QR_CODE', value: cardUrl });
  });

  test('keeps markup and a line break in a name as text', async () => {
    const { pass } = await verifySaveLink({ name: MARKUP_NAME });

    expect(pass.header.defaultValue.value).toBe(MARKUP_NAME);
  });

  test('stays within 1,800 characters with the longest texts', async () => {
    const text = '語'.repeat(200);

    const { jwt } = await verifySaveLink({ name: text, title: text, company: text });

    expect(jwt.length).toBeLessThanOrEqual(1_800);
  });
});

test.each(['apple', 'google'])(
  'a pass for %s is refused without the operator’s keys',
  async (wallet) => {
    delete server.config[`${wallet}Wallet`];

    await expect(createPass(wallet)).rejects.toEqual(matchRefusal('notConfigured'));
  },
);
