const { KJUR } = require("jsrsasign");
const { generateKeyPairSync, sign } = require("node:crypto");

// Apple's verifier requires these extensions, each with an ASN.1 NULL value.
const INTERMEDIATE_MARKER = {
  extname: "1.2.840.113635.100.6.2.1",
  extn: "0500",
};
const LEAF_MARKER = { extname: "1.2.840.113635.100.6.11.1", extn: "0500" };
const AUTHORITY_CONSTRAINT = { extname: "basicConstraints", cA: true };

/** The certificate is self-signed if `issuer` is null. */
function issueCertificate(name, issuer, extensions) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", {
    namedCurve: "P-256",
    publicKeyEncoding: { type: "spki", format: "pem" },
    privateKeyEncoding: { type: "pkcs8", format: "pem" },
  });
  const certificate = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: "200101000000Z",
    notafter: "490101000000Z",
    sbjpubkey: publicKey,
    ext: extensions,
    sigalg: "SHA256withECDSA",
    cakey: issuer?.privateKey ?? privateKey,
  });
  return {
    name,
    privateKey,
    der: Buffer.from(certificate.getEncodedHex(), "hex"),
  };
}

function encodeSegment(value) {
  return Buffer.from(JSON.stringify(value)).toString("base64url");
}

/** Returns a new root certificate, and a function that signs a JWS under it as the App Store does. */
function createCertificateChain() {
  const root = issueCertificate("Test Root", null, [AUTHORITY_CONSTRAINT]);
  const intermediate = issueCertificate("Test Intermediate", root, [
    AUTHORITY_CONSTRAINT,
    INTERMEDIATE_MARKER,
  ]);
  const leaf = issueCertificate("Test Leaf", intermediate, [LEAF_MARKER]);
  const x5c = [leaf, intermediate, root].map(({ der }) =>
    der.toString("base64"),
  );

  function signPayload(payload) {
    const content = `${encodeSegment({ alg: "ES256", x5c })}.${encodeSegment(payload)}`;
    const signature = sign("sha256", Buffer.from(content), {
      key: leaf.privateKey,
      dsaEncoding: "ieee-p1363",
    });
    return `${content}.${signature.toString("base64url")}`;
  }

  return { rootCertificate: root.der, signPayload };
}

module.exports = { createCertificateChain };
