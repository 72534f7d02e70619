const { initializeApp } = require("firebase-admin/app");
const { setGlobalOptions } = require("firebase-functions/options");

// A function reads the global options when its module loads, so they come first.
// The region must equal FUNCTIONS_REGION in src/services/firebase.js.
setGlobalOptions({ region: "europe-west3", maxInstances: 10 });
initializeApp();

exports.syncPull = require("./sync/syncPull").syncPull;
exports.syncPush = require("./sync/syncPush").syncPush;
exports.getAccountKeyId = require("./account/getAccountKeyId").getAccountKeyId;
exports.resetSync = require("./account/resetSync").resetSync;
exports.deleteAccount = require("./account/deleteAccount").deleteAccount;
exports.verifyPurchase = require("./purchases/verifyPurchase").verifyPurchase;
