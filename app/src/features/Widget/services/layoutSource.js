// The iOS widget's layout as text. This file runs under Node, in tests and
// benchmarks: in the app, metro.config.js puts its value in its place.
module.exports = require("../../../../plugins/bundleLayout")().source;
