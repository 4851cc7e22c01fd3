import type { LessonContent } from '../study/lessons';
import diagrams from './lessons/diagrams.json';
import drills from './lessons/drills.json';
import keyNumbers from './lessons/key-numbers.json';
import airBrakeParts from './lessons/primers/air-brake-parts.json';
import airBrakeUse from './lessons/primers/air-brake-use.json';
import basicControl from './lessons/primers/basic-control.json';
import cargo from './lessons/primers/cargo.json';
import coupling from './lessons/primers/coupling.json';
import driverFitness from './lessons/primers/driver-fitness.json';
import drivingCombinations from './lessons/primers/driving-combinations.json';
import hazardAwareness from './lessons/primers/hazard-awareness.json';
import spaceManagement from './lessons/primers/space-management.json';
import vehicleInspection from './lessons/primers/vehicle-inspection.json';
import weatherEmergencies from './lessons/primers/weather-emergencies.json';
import terms from './lessons/terms.json';
import testDay from './lessons/test-day.json';

// JSON imports widen id literals to string. The content tests check every id.
export const lessonContent = {
  primers: [
    vehicleInspection,
    basicControl,
    spaceManagement,
    hazardAwareness,
    weatherEmergencies,
    cargo,
    driverFitness,
    airBrakeParts,
    airBrakeUse,
    drivingCombinations,
    coupling,
  ],
  terms,
  diagrams,
  keyNumbers,
  testDay,
  drills,
} as LessonContent;
