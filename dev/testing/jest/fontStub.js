// Metro turns a font import into an asset ID.
module.exports = 1;
