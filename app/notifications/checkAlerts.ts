import {checkAllowed} from '../redux/pro';
import {readWatchAreas} from '../services/storage/watchAreas';
import {announceAlerts} from './announceAlerts';
import {checkArea} from './checkArea';
import {dueAreas} from './dueAreas';

/** Whatever fails is still stored as due or unannounced, so the next run takes it up. */
const leaveForNextRun = (): void => {};

async function run(): Promise<void> {
  if (await checkAllowed('alerts')) {
    await announceAlerts().catch(leaveForNextRun);
    for (const area of dueAreas(await readWatchAreas(), Date.now())) {
      await checkArea(area).then(announceAlerts).catch(leaveForNextRun);
    }
  }
}

let lastRun = Promise.resolve();

/** Checks the areas that are due. Runs take turns, so it is safe to call at any time. Never fails. */
export function checkAlerts(): Promise<void> {
  lastRun = lastRun.then(run).catch(leaveForNextRun);
  return lastRun;
}
