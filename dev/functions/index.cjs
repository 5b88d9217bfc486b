const mapValues = require('lodash/mapValues.js');

const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createDevDependencies } = require('./createDevDependencies.js');

const dependencies = createDevDependencies();

function createFixedTimeFunction(time, name) {
  return createFunctions({ ...dependencies, getCurrentTime: () => new Date(time) })[name];
}

module.exports = {
  ...createFunctions(dependencies),
  ...mapValues(JSON.parse(process.env.METWELL_FIXED_TIMES), createFixedTimeFunction),
};
