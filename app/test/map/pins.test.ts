import {CITY_BOX} from '@city/contract';
import {addressOfRecord} from '../../components/map/addressOfRecord';
import {layerState} from '../../components/map/model/layerState';
import {drawPin} from '../../components/map/model/marks';
import {entriesAt, sharePins, spacedOut} from '../../components/map/model/pins';
import {recordRow} from '../../components/map/model/recordRow';
import {serve} from '../support/fakeServer';
import {ADDRESS, READER, source} from '../support/fixtures';
import {layer, requests} from './steps';

test('500 pins are shared evenly, and a small layer keeps all of its own', () => {
  const layers = [
    {key: 'parking', records: requests(500, {lon: -73.91})},
    {key: 'complaints311', records: requests(500, {lon: -73.92})},
    {key: 'schools', records: requests(20, {lon: -73.93})},
  ];
  const {pins, cut} = sharePins(layers);
  const shares = layers.map(
    ({key}) => pins.filter(({entries}) => entries[0].layer === key).length,
  );
  expect([shares, cut]).toEqual([[240, 240, 20], true]);
  expect(sharePins(layers.slice(0, 1)).cut).toBe(false);
});

test('pins that would cover each other stack, and a tap nearby finds the stack', () => {
  const scale = 0.000008;
  const shared = sharePins([{key: 'complaints311', records: requests(7)}]);
  const pins = spacedOut(shared.pins, scale);
  const found = points =>
    entriesAt({...ADDRESS, lat: ADDRESS.lat - points * scale}, pins, scale).map(
      ({record}) => record.id,
    );
  expect(pins.map(pin => drawPin(pin).badge)).toEqual(['3', '3', undefined]);
  expect(found(20)).toEqual(['311-0', '311-1', '311-2']);
  expect(found(25)).toEqual([]);
});

test('a stack shows a grade only if all its restaurants have it', () => {
  const letter = grades => {
    const records = grades.flatMap(grade =>
      requests(1, {kind: 'restaurants', grade}),
    );
    return drawPin(sharePins([{key: 'restaurants', records}]).pins[0]).letter;
  };
  expect([letter(['A', 'A']), letter(['A', 'C'])]).toEqual(['A', undefined]);
});

test('a sign on the map is not said to have no position', () => {
  const [sign] = requests(1, {
    kind: 'parking',
    street: 'Marlow Street',
    rules: [],
  });
  const labels = recordRow(sign, READER).details.map(({label}) => label);
  expect(labels).toEqual(['Curb', 'Meaning']);
});

const failed = {
  sources: [source('Crime'), source('Crashes', {status: 'error'})],
};

test.each([
  ['None found here', 0, {}],
  ['Not published yet', 0, {scopes: [{published: false}]}],
  ['Could not be checked', 0, failed],
  ['Zoom in', 0, {cut: true}],
  ['At least 2 here', 2, failed],
  ['At least 2 here', 2, {cut: true}],
])('a layer reads "%s"', (headline, count, fields) => {
  const value = layer(requests(count), fields)(CITY_BOX);
  const state = layerState(
    'incidents',
    {answer: {value}, error: null, loading: false},
    {view: CITY_BOX, box: CITY_BOX, timeWindow: '7d'},
  );
  expect(state.headline).toBe(headline);
});

describe('the report that a record opens', () => {
  const neighbor = {...ADDRESS, label: '409 Marlow Street', bin: '3012413'};
  const namesake = {...ADDRESS, lat: 40.85, borough: 'BX', bin: '2000001'};
  const opened = (fields, matches) => {
    serve({'/geocode': matches, '/geocode/reverse': neighbor});
    return addressOfRecord(requests(1, fields)[0]);
  };
  const address = '407 Marlow Street';

  test.each([{address, bin: ADDRESS.bin}, {address}])(
    'is its own building’s, not the nearest: %o',
    async fields => {
      expect(await opened(fields, [namesake, neighbor, ADDRESS])).toEqual(
        ADDRESS,
      );
    },
  );

  test('keeps its building number when the address is not listed', async () => {
    expect(await opened({address, bin: ADDRESS.bin}, [])).toMatchObject({
      label: '407 Marlow Street, Brooklyn, NY',
      borough: 'BK',
      bin: ADDRESS.bin,
    });
  });

  test('is the nearest for a record of the street', async () => {
    const corner = {address: '5th Avenue at Marlow Street'};
    expect(await opened(corner, [ADDRESS])).toEqual(neighbor);
  });
});
