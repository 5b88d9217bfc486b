const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createDevDependencies } = require('./createDevDependencies.js');

module.exports = createFunctions(createDevDependencies());
