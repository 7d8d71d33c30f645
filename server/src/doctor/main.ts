import {Config} from '../common/config.ts';
import {SOURCES} from '../datasets/catalogue.ts';
import {Downloader} from '../sources/downloader.ts';
import {examineSource, type Finding} from './examine-source.ts';
import {tryQueries} from './try-queries.ts';

function print(what: string, findings: Finding[]): void {
  for (const {subject, differences, remark} of findings) {
    const details = differences.join('; ') || remark;
    console.log(
      `${differences.length > 0 ? 'DIFFERS' : 'ok     '} ${subject}${details ? `: ${details}` : ''}`,
    );
  }
  const differing = findings.filter(
    ({differences}) => differences.length > 0,
  ).length;
  console.log(
    `${differing} of ${findings.length} ${what} differ from what the code expects.\n`,
  );
  if (differing > 0) {
    process.exitCode = 1;
  }
}

const config = new Config(process.env);
const city = new Downloader(config);
print(
  'sources',
  await Promise.all(SOURCES.map(source => examineSource(city, source))),
);
print('sample requests', await tryQueries(config));
