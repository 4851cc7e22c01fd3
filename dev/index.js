import { registerRootComponent } from 'expo';

import { createApp } from '../App';
import { contentLoaders } from '../content/contentLoaders';
import { deviceServices } from '../services/deviceServices';
import { createStandInServices } from '../test/standIns/services';
import { SCENARIOS } from './scenarios';

const SCENARIO_NAMES = Object.keys(SCENARIOS).join(', ');

/** Navigation drops the query string, so the name is kept for reloads of this tab. */
function resolveScenarioName() {
  const isReload = performance.getEntriesByType('navigation')[0].type === 'reload';
  if (!isReload) sessionStorage.setItem('scenario', new URLSearchParams(location.search).get('scenario') ?? '');
  return sessionStorage.getItem('scenario');
}

async function createDevServices(scenarioName) {
  // The installation stand-in registers no service worker, which would cache the dev bundle.
  const { diagnostics, installation, instanceLock } = createStandInServices();
  const services = { ...deviceServices, diagnostics, installation };
  if (!scenarioName) return services;

  const createStorage = SCENARIOS[scenarioName];
  if (!createStorage) throw new Error(`Unknown scenario "${scenarioName}". Expected one of: ${SCENARIO_NAMES}.`);
  return { ...services, instanceLock, storage: await createStorage() };
}

console.info(`Open /?scenario=<name> for a seeded learner: ${SCENARIO_NAMES}.`);

createDevServices(resolveScenarioName()).then((services) => registerRootComponent(createApp(services, contentLoaders)));
