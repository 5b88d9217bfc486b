const mapValues = require('lodash/mapValues.js');

const { createFunctions } = require('../../functions/src/createFunctions.js');
const { createDevDependencies } = require('./createDevDependencies.js');

const dependencies = createDevDependencies();
// The CLI first loads this file without the environment, only to list the functions.
const fixedTimes = JSON.parse(process.env.METWELL_FIXED_TIMES ?? '{}');

function createFixedTimeFunction(time, name) {
  return createFunctions({ ...dependencies, getCurrentTime: () => new Date(time) })[name];
}

module.exports = {
  ...createFunctions(dependencies),
  ...mapValues(fixedTimes, createFixedTimeFunction),
};
