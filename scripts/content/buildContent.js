import { buildAdhkarFiles } from './buildAdhkarFiles';
import { buildCalendarFiles } from './buildCalendarFiles';
import { buildQuranFiles } from './buildQuranFiles';
import { writeDataFile } from './dataFiles';

/** Returns every generated file as { [path under assets/data]: JSON value }. */
export function buildDataFiles() {
  return { ...buildQuranFiles(), ...buildAdhkarFiles(), ...buildCalendarFiles() };
}

export function buildContent() {
  for (const [path, value] of Object.entries(buildDataFiles())) {
    writeDataFile(path, value);
    console.log(`Wrote assets/data/${path}`);
  }
}
