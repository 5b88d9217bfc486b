// CommonJS, because an ES module would have to list every function by name to export it.
const { createProductionFunctions } = require('./src/createProductionFunctions.js');

module.exports = createProductionFunctions();
