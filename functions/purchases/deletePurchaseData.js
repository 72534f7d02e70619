const { getEntitlementReference, readLinks } = require("./purchaseDocuments");

/** Deletes the account's entitlement and frees its purchases for another account. */
async function deletePurchaseData(uid) {
  const links = await readLinks(uid);
  await Promise.all(links.map((link) => link.ref.delete()));
  await getEntitlementReference(uid).delete();
}

module.exports = { deletePurchaseData };
