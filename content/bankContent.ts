import type { BankContent } from '../study/bank';
import badges from './badges.json';
import airBrakePartsCards from './cards/air-brake-parts.json';
import airBrakeUseCards from './cards/air-brake-use.json';
import basicControlCards from './cards/basic-control.json';
import cargoCards from './cards/cargo.json';
import couplingCards from './cards/coupling.json';
import driverFitnessCards from './cards/driver-fitness.json';
import drivingCombinationsCards from './cards/driving-combinations.json';
import hazardAwarenessCards from './cards/hazard-awareness.json';
import spaceManagementCards from './cards/space-management.json';
import vehicleInspectionCards from './cards/vehicle-inspection.json';
import weatherEmergenciesCards from './cards/weather-emergencies.json';
import airBrakePartsQuestions from './questions/air-brake-parts.json';
import airBrakeUseQuestions from './questions/air-brake-use.json';
import basicControlQuestions from './questions/basic-control.json';
import cargoQuestions from './questions/cargo.json';
import couplingQuestions from './questions/coupling.json';
import driverFitnessQuestions from './questions/driver-fitness.json';
import drivingCombinationsQuestions from './questions/driving-combinations.json';
import hazardAwarenessQuestions from './questions/hazard-awareness.json';
import spaceManagementQuestions from './questions/space-management.json';
import vehicleInspectionQuestions from './questions/vehicle-inspection.json';
import weatherEmergenciesQuestions from './questions/weather-emergencies.json';
import tests from './tests.json';
import topics from './topics.json';
import contentVersion from './version.json';

// JSON imports widen id literals to string. `createBank` validates the content at start-up.
export const bankContent = {
  version: contentVersion.version,
  tests,
  topics,
  badges,
  questions: [
    ...vehicleInspectionQuestions,
    ...basicControlQuestions,
    ...spaceManagementQuestions,
    ...hazardAwarenessQuestions,
    ...weatherEmergenciesQuestions,
    ...cargoQuestions,
    ...driverFitnessQuestions,
    ...airBrakePartsQuestions,
    ...airBrakeUseQuestions,
    ...drivingCombinationsQuestions,
    ...couplingQuestions,
  ],
  cards: [
    ...vehicleInspectionCards,
    ...basicControlCards,
    ...spaceManagementCards,
    ...hazardAwarenessCards,
    ...weatherEmergenciesCards,
    ...cargoCards,
    ...driverFitnessCards,
    ...airBrakePartsCards,
    ...airBrakeUseCards,
    ...drivingCombinationsCards,
    ...couplingCards,
  ],
} as BankContent;
