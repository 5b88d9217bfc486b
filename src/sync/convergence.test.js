import fc from 'fast-check';
import sortBy from 'lodash/sortBy';

import { createFakeSyncServer } from '../../dev/simulation/createFakeSyncServer';
import { SIMULATION_STEPS } from '../../dev/simulation/simulationSteps';
import { startSimulatedDevice } from '../../dev/simulation/startSimulatedDevice';

const RUN_OPTIONS = { seed: 20270216, numRuns: Number(process.env.SIMULATION_RUN_COUNT ?? 150) };
const EXPECTED_ERROR_REASONS = ['unreachable', 'storageFailed'];

const stepsArbitrary = fc.array(
  fc.record({
    name: fc.constantFrom(...Object.keys(SIMULATION_STEPS)),
    deviceIndex: fc.nat(1),
    choice: fc.nat(99),
    // How far the background work gets before the next step.
    microtaskCount: fc.nat(80),
  }),
  { minLength: 40, maxLength: 120 },
);

async function runSimulation(steps) {
  const server = createFakeSyncServer();
  const devices = [await startSimulatedDevice(server), await startSimulatedDevice(server)];
  const ledger = new Map();

  for (const [index, { name, deviceIndex, choice, microtaskCount }] of steps.entries()) {
    try {
      await SIMULATION_STEPS[name]({
        device: devices[deviceIndex],
        ledger,
        choice,
        token: `step-${index}`,
      });
    } catch (error) {
      if (!EXPECTED_ERROR_REASONS.includes(error.reason)) throw error;
    }
    for (let count = 0; count < microtaskCount; count += 1) await null;
  }

  for (const device of [...devices, ...devices]) {
    device.network = 'connected';
    device.storage.isFull = false;
    await device.synchronize();
  }
  await Promise.all(devices.map((device) => device.stop()));
  return { server, devices, ledger };
}

function checkSimulations(assertOutcome) {
  return fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => assertOutcome(await runSimulation(steps))),
    RUN_OPTIONS,
  );
}

test('two devices converge on the records of the server', () =>
  checkSimulations(({ server, devices }) => {
    const listAll = (source) =>
      sortBy([...source.listRecords('contacts'), ...source.listRecords('interactions')], 'id');
    expect(devices.map(listAll)).toEqual([listAll(server), listAll(server)]);
  }));

test('every saved change is applied exactly once', () =>
  checkSimulations(({ server, ledger }) => {
    const interactions = server.listRecords('interactions');
    const actualEntries = server
      .listRecords('contacts')
      .map(({ id, title, emails, conflicts = [] }) => [
        id,
        {
          isDeleted: false,
          titles: new Set([title, ...conflicts.map(({ value }) => value)].filter(Boolean)),
          emails: new Set(emails),
          interactionIds: interactions
            .filter(({ contactId }) => contactId === id)
            .map((interaction) => interaction.id)
            .sort(),
        },
      ]);
    const expectedEntries = [...ledger]
      .filter(([, { isDeleted }]) => !isDeleted)
      .map(([id, entry]) => [id, { ...entry, interactionIds: entry.interactionIds.toSorted() }]);

    expect(Object.fromEntries(actualEntries)).toEqual(Object.fromEntries(expectedEntries));
  }));
