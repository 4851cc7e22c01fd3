import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { contentLoaders } from '../content/contentLoaders';
import { deviceServices } from '../services/deviceServices';
import { createStandInServices } from '../test/standIns/services';
import { SCENARIOS } from './scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS).join(', ');

async function createDevServices(scenarioName) {
  // The installation stand-in registers no service worker, which would cache the dev bundle.
  const { diagnostics, installation, instanceLock } = createStandInServices();
  const services = { ...deviceServices, diagnostics, installation };
  if (scenarioName === null) return services;

  const createStorage = SCENARIOS[scenarioName];
  if (!createStorage) throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${SCENARIO_NAMES}.`);
  return { ...services, instanceLock, storage: await createStorage() };
}

console.info(`Open /?scenario=<name> for a seeded learner: ${SCENARIO_NAMES}.`);

const scenarioName = new URLSearchParams(window.location.search).get('scenario');
createDevServices(scenarioName).then((services) => registerRootComponent(createApp(services, contentLoaders)));
