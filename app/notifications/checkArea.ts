import {areaActivitySchema, type AreaActivity} from '@city/contract';
import {get, RequestFailure} from '../services/api/client';
import {alertsOfAreas, prepareAlerts} from '../services/storage/alerts';
import {batchOrUndo} from '../services/storage/batchOrUndo';
import {readPlace} from '../services/storage/places';
import {
  changeWatchArea,
  findWatchArea,
  withWatchArea,
  type WatchArea,
} from '../services/storage/watchAreas';
import {describeProblems} from './describeProblems';
import {findNews} from './findNews';
import {raiseAlerts} from './raiseAlerts';

async function ask({
  id,
  placeId,
  radiusM,
  categories,
}: WatchArea): Promise<AreaActivity> {
  const {lat, lon} = (await readPlace(placeId)).address;
  const starts = Object.entries((await findWatchArea(id)).baselines).map(
    ([key, {from}]) => `${key}:${from}`,
  );
  const {value} = await get({
    path: '/alerts',
    params: {
      lat,
      lon,
      radiusM,
      categories: categories.join(),
      from: starts.join() || undefined,
    },
    schema: areaActivitySchema,
  });
  return value;
}

const settingsOf = ({enabled, radiusM, categories}: WatchArea): string =>
  [enabled, radiusM, categories].join();

/** The alerts and the seen ids are stored in one transaction, so an interruption loses and repeats nothing. */
const store = (
  asked: WatchArea,
  {feeds, sample}: AreaActivity,
  now: number,
): Promise<void> =>
  withWatchArea(asked.id, async area => {
    if (settingsOf(area) !== settingsOf(asked)) {
      return;
    }
    const history = await alertsOfAreas([area.id]);
    const {news, baselines} = findNews(area.baselines, feeds, area.radiusM);
    const answered = feeds.some(({status}) => status !== 'failed');
    const raised = raiseAlerts(news, history, now);
    await batchOrUndo([area, ...history], () => [
      ...prepareAlerts(history, raised, {
        watchAreaId: area.id,
        receivedAt: now,
        sample,
      }),
      area.prepareUpdate(() =>
        Object.assign(area, {
          baselines,
          askedAt: now,
          lastCheckedAt: answered ? now : area.lastCheckedAt,
          problem: describeProblems(feeds),
        }),
      ),
    ]);
  });

export async function checkArea(area: WatchArea): Promise<void> {
  const now = Date.now();
  try {
    await store(area, await ask(area), now);
  } catch (error) {
    const failure = error instanceof RequestFailure ? error : undefined;
    // A request that never reached the server does not use up the hour.
    await changeWatchArea(
      area.id,
      failure?.kind === 'offline'
        ? {problem: `Could not be checked. ${failure.message}.`}
        : {
            problem: `Could not be checked. ${failure?.message ?? 'Check that your device has free space.'}`,
            askedAt: now,
          },
    );
  }
}
